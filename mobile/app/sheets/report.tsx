import { reportInputSchema, type ReportTarget } from '@dinfa/core';
import { useLocalSearchParams } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useMessages } from '../../i18n/messages';
import { moderationMessages } from '../../i18n/moderation';
import { useUserId } from '../../state/accounts/useSession';
import { REPORT_CATEGORIES, useReportDraft } from '../../state/community/useReportDraft';
import { Button } from '../../ui/Button';
import { CardSection } from '../../ui/Card';
import { useAction } from '../../ui/feedback/useAction';
import { useAnnouncement } from '../../ui/feedback/useAnnouncement';
import { TextField } from '../../ui/forms/TextField';
import { DismissTo } from '../../ui/screen/DismissTo';
import { navigateBack } from '../../ui/screen/ScreenHeader';
import { Sheet } from '../../ui/screen/Sheet';
import { SettingsRow } from '../../ui/SettingsRow';
import { Text } from '../../ui/Text';

const targetSchema = reportInputSchema.omit({ reason: true });

const CATEGORY_ICONS = {
  spam: FlagIcon,
  abuse: ChatCircleIcon,
  inappropriate: ProhibitIcon,
  misleading: WarningCircleIcon,
  other: PencilSimpleIcon,
};

function ReportForm({ target, onSent }: { target: ReportTarget; onSent: () => void }): ReactNode {
  const messages = useMessages(moderationMessages);
  const { value: report, updateDraft, isValid, sendReport } = useReportDraft(target);
  const send = useAction(() => sendReport().then(onSent));
  return (
    <>
      <ScrollView role="radiogroup" keyboardShouldPersistTaps="handled">
        {REPORT_CATEGORIES.map((category) => (
          <SettingsRow
            key={category}
            icon={CATEGORY_ICONS[category]}
            label={messages.reasons[category]}
            isSelected={category === report.category}
            onPress={() => updateDraft({ category })}
          />
        ))}
      </ScrollView>
      <CardSection>
        {report.category === 'other' && (
          <TextField
            label={messages.customReason}
            value={report.customReason}
            error={report.customReason && !isValid ? messages.customReasonError : undefined}
            onChangeText={(customReason) => updateDraft({ customReason })}
            autoFocus
          />
        )}
        <Button
          label={messages.sendReport}
          isDisabled={!isValid}
          isBusy={send.isRunning}
          onPress={send.startAction}
        />
      </CardSection>
    </>
  );
}

export default function ReportSheet(): ReactNode {
  const target = targetSchema.safeParse(useLocalSearchParams()).data;
  const isSignedIn = useUserId() !== null;
  const messages = useMessages(moderationMessages);
  const [isSent, setIsSent] = useState(false);
  useAnnouncement(isSent ? messages.reportSaved : null);
  if (!target || !isSignedIn) return <DismissTo path="/community" />;

  return (
    <Sheet title={messages.report[target.targetType]}>
      {isSent ? (
        <CardSection>
          <Text role="alert">{messages.reportSaved}</Text>
          <Button label={messages.done} onPress={navigateBack} />
        </CardSection>
      ) : (
        <ReportForm target={target} onSent={() => setIsSent(true)} />
      )}
    </Sheet>
  );
}
