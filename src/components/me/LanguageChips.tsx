import { LANGUAGES, type Language } from '@/i18n';
import { useSettings } from '@/stores';
import { Chip, Inline } from '../common';

export function LanguageChips() {
  const chosen = useSettings(settings => settings.language);
  return (
    <Inline wrap>
      {(Object.keys(LANGUAGES) as Language[]).map(language => (
        <Chip
          key={language}
          label={LANGUAGES[language]}
          selected={language === chosen}
          onPress={() => useSettings.setState({ language })}
        />
      ))}
    </Inline>
  );
}
