import type { ReactElement } from 'react';
import RadioGroup from '../../components/RadioGroup';
import Button from '../../components/Button';
import { LANGUAGE_NAMES, type Language } from '../../logic/language/languages';

type Props = {
  label: string;
  languages: readonly Language[];
  value: Language | null;
  isOpen: boolean;
  onOpen: () => void;
  onChange: (language: Language) => void;
};

/** A list of languages that folds to one line, so that the whole picker fits a small phone. */
export default function LanguageChoice({
  label,
  languages,
  value,
  isOpen,
  onOpen,
  onChange,
}: Props): ReactElement {
  if (!isOpen)
    return (
      <Button
        icon="chevron-down"
        title={`${label} ${value ? LANGUAGE_NAMES[value] : '…'}`}
        onPress={onOpen}
      />
    );
  return (
    <RadioGroup
      inline
      label={label}
      options={languages.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }))}
      value={value}
      onChange={(language) => language && onChange(language)}
    />
  );
}
