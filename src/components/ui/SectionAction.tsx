import { SectionTitle } from './SectionTitle';
import { TextButton } from './TextButton';

/** A `SectionTitle` that ends in a text button. */
export function SectionAction({ title, label, onPress }: { title: string; label: string; onPress: () => void }) {
    return (
        <SectionTitle title={title}>
            <TextButton
                variant="secondary"
                label={label}
                onPress={onPress}
            />
        </SectionTitle>
    );
}
