import { CircleHalfIcon } from 'phosphor-react-native/src/icons/CircleHalf';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import type { ReactNode } from 'react';
import { accountMessages } from '../../i18n/accounts';
import { LANGUAGE_OPTIONS } from '../../i18n/common';
import { useMessages } from '../../i18n/messages';
import { usePreferences, useUpdatePreferences } from '../../state/preferences/usePreferences';
import { Card, CardHeader } from '../Card';
import { SegmentedControl } from '../SegmentedControl';

const THEMES = ['system', 'light', 'dark'] as const;

export function LanguageControl(): ReactNode {
  const messages = useMessages(accountMessages);
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <CardHeader icon={TranslateIcon} title={messages.language} />
      <SegmentedControl
        label={messages.language}
        options={LANGUAGE_OPTIONS}
        value={usePreferences().language}
        onChange={(language) => updatePreferences({ language })}
      />
    </>
  );
}

export function PreferencesCard(): ReactNode {
  const messages = useMessages(accountMessages);
  const updatePreferences = useUpdatePreferences();
  return (
    <Card>
      <LanguageControl />
      <CardHeader icon={CircleHalfIcon} title={messages.theme} />
      <SegmentedControl
        label={messages.theme}
        options={THEMES.map((value) => ({ value, label: messages.themes[value] }))}
        value={usePreferences().theme}
        onChange={(theme) => updatePreferences({ theme })}
      />
    </Card>
  );
}
