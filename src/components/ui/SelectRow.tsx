import { useState } from 'react';

import { ListRow, type ListRowProps } from './ListRow';
import { type Option, OptionSheet } from './OptionSheet';

interface SelectRowProps<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function SelectRow<Value>({ options, value, onChange, ...rowProps }: SelectRowProps<Value>) {
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                {...rowProps}
                value={options.find((option) => option.value === value)?.label}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionSheet
                    title={rowProps.title}
                    options={options}
                    selectedValue={value}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
