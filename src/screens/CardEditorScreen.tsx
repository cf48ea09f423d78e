import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { applyForm, cardForm, formOf, type CardForm } from '../cards/content';
import SideFields from '../components/cards/SideFields';
import SideLanguages from '../components/cards/SideLanguages';
import { BoundField, Button, Page, Panel } from '../components/ui';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useSaveCard } from '../hooks/useSaveCard';
import type { CardContent } from '../types/card';

interface Props {
  card: CardContent & { id?: string };
  onBack: () => void;
}

export default function CardEditorScreen({ card, onBack }: Props) {
  const saveCard = useSaveCard();
  const { control, handleSubmit, setValue, formState } = useForm<CardForm>({
    resolver: zodResolver(cardForm),
    defaultValues: formOf(card),
  });
  const [sourceLang, targetLang] = useWatch({
    control,
    name: ['sourceLang', 'targetLang'],
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const save = handleSubmit(async form => {
    if (await saveCard(applyForm(card, form), card.id)) {
      markSaved();
      onBack();
    }
  });

  return (
    <Page
      title={card.id ? 'Edit card' : 'Add card'}
      onBack={onBack}
      footer={
        <Button label="Save" busy={formState.isSubmitting} onPress={save} />
      }
    >
      <SideLanguages
        sourceLang={sourceLang}
        targetLang={targetLang}
        onChange={pair => {
          setValue('sourceLang', pair.sourceLang, { shouldDirty: true });
          setValue('targetLang', pair.targetLang, { shouldDirty: true });
        }}
      />
      <SideFields
        control={control}
        side="front"
        label="Front"
        lang={sourceLang}
        autoFocus={!card.front}
      />
      <SideFields
        control={control}
        side="back"
        label="Back"
        lang={targetLang}
      />
      <Panel>
        <BoundField
          control={control}
          name="sentence"
          label="Sentence"
          placeholder="Where you met it (optional)"
          multiline
        />
      </Panel>
    </Page>
  );
}
