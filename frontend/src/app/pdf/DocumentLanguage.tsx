import { useState, type ReactElement } from 'react';
import Icon from '../../components/Icon';
import RadioGroup from '../../components/RadioGroup';
import Row from '../../components/Row';
import { colors } from '../../components/theme';
import { AI_LANGUAGES, findAiLanguage } from '../../logic/ai/languages';
import { OTHER_LANGUAGE } from '../../logic/pdf/language';

type Props = { lang: string; onChange: (lang: string) => void };

const LABEL = 'Language of the document';
const OPTIONS = [
  ...AI_LANGUAGES.map(({ code, name }) => ({ value: code, label: name })),
  { value: OTHER_LANGUAGE, label: 'Other' },
];

export default function DocumentLanguage({ lang, onChange }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Row
        title={LABEL}
        detail={findAiLanguage(lang)?.name ?? 'Other'}
        onPress={() => setIsOpen(true)}
        action={<Icon name="chevron-down" color={colors.onSurface} />}
      />
    );
  }
  return (
    <RadioGroup<string>
      inline
      label={LABEL}
      options={OPTIONS}
      value={lang}
      onChange={(chosen) => {
        onChange(chosen);
        setIsOpen(false);
      }}
    />
  );
}
