import { zodResolver } from '@hookform/resolvers/zod';
import union from 'lodash/union';
import without from 'lodash/without';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { parseTags, suggestTags } from '@/domain/notes/tags';
import { useTags } from '@/hooks/notes/useNoteQueries';
import { shortTextSchema } from '@/schemas/fields';

const formSchema = z.object({ input: shortTextSchema });

interface TagSheetProps {
    tags: string[];
    onChange: (tags: string[]) => void;
    onClose: () => void;
}

export function TagSheet({ tags, onChange, onClose }: TagSheetProps) {
    const { t } = useTranslation();
    const knownTags = union(useTags(), tags);
    const { control, handleSubmit, reset } = useForm({
        resolver: zodResolver(formSchema),
        defaultValues: { input: '' }
    });
    const input = useWatch({ control, name: 'input' });
    const typedTags = parseTags(input, knownTags);
    const suggestedTags = suggestTags(input, knownTags, tags);

    function addTags(addedTags: string[]) {
        if (addedTags.length > 0) {
            onChange(union(tags, addedTags));
        }
        reset();
    }

    const addTypedTags = handleSubmit(() => addTags(typedTags));
    const addTypedTagsAndClose = handleSubmit(() => {
        addTags(typedTags);
        onClose();
    });

    return (
        <Sheet
            title={t('notes.tags.title')}
            onClose={() => void addTypedTagsAndClose()}
        >
            {tags.length > 0 && (
                <ChipRow label={t('notes.tags.selected')}>
                    {tags.map((tag) => (
                        <Chip
                            key={tag}
                            isSelected
                            icon="x"
                            label={t('notes.tags.label', { tag })}
                            onPress={() => onChange(without(tags, tag))}
                        />
                    ))}
                </ChipRow>
            )}
            <FormTextField
                control={control}
                name="input"
                icon="hash"
                label={t('notes.tags.field')}
                autoFocus={knownTags.length === 0}
                autoCapitalize="none"
                returnKeyType="done"
                submitBehavior="submit"
                onSubmitEditing={() => void addTypedTags()}
            />
            {suggestedTags.length > 0 && (
                <>
                    <SectionTitle title={t('notes.tags.suggestions')} />
                    <ChipRow label={t('notes.tags.suggestions')}>
                        {suggestedTags.map((tag) => (
                            <Chip
                                key={tag}
                                label={t('notes.tags.label', { tag })}
                                onPress={() => addTags([...typedTags.slice(0, -1), tag])}
                            />
                        ))}
                    </ChipRow>
                </>
            )}
            <Button
                label={t('common.save')}
                onPress={() => void addTypedTagsAndClose()}
            />
        </Sheet>
    );
}
