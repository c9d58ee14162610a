import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  feedbackRequest,
  MAX_FACILITY_NAME_LENGTH,
  MAX_MESSAGE_LENGTH,
} from '../../../domain/contract/feedback';
import {REGION_CODES} from '../../../domain/regions';
import {Card} from '../../components/Card';
import {Chip, ChipGroup} from '../../components/Chip';
import {OptionSheet} from '../../components/OptionSheet';
import {Body} from '../../components/Screen';
import {FormFooter} from '../../components/states/FormFooter';
import {PickerField, TextField} from '../../components/TextField';
import {usePlaceWords} from '../../language/usePlaceWords';
import {useTextFault} from '../../language/useTextFault';
import type {useSendFeedback} from '../../network/feedback/useSendFeedback';
import {
  feedbackEdited,
  type FeedbackDraft,
} from '../../shared/redux/feedbackDraft';
import {useDeviceStore, useRegion} from '../../shared/redux/hooks';

interface Props {
  /** What was searched for in vain. */
  missingName?: string;
  sending: ReturnType<typeof useSendFeedback>;
}

export function FeedbackForm({missingName, sending}: Props) {
  const {t} = useTranslation();
  const words = usePlaceWords();
  const faultOf = useTextFault();
  const store = useDeviceStore();
  const homeRegion = useRegion();
  const [draft, setDraft] = useState<FeedbackDraft>(() => ({
    ...store.getState().feedbackDraft,
    ...(missingName && {kind: 'missingClinic', facilityName: missingName}),
  }));
  const [tried, setTried] = useState(false);
  const [choosingRegion, setChoosingRegion] = useState(false);

  const edit = (change: Partial<FeedbackDraft>) => {
    setDraft({...draft, ...change});
    store.dispatch(feedbackEdited({...draft, ...change}));
  };

  const {kind, facilityName, message} = draft;
  const regionCode = draft.regionCode ?? homeRegion;
  const isReport = kind === 'missingClinic';
  const nameFault = isReport
    ? faultOf(facilityName, MAX_FACILITY_NAME_LENGTH, t('feedback.nameMissing'))
    : undefined;
  const messageFault = faultOf(
    message,
    MAX_MESSAGE_LENGTH,
    isReport ? undefined : t('feedback.messageMissing'),
  );
  const valid = !nameFault && !messageFault;

  const send = () => {
    setTried(true);
    if (valid) {
      // The name alone is a whole report.
      sending.mutate(
        isReport
          ? {
              kind,
              facilityName,
              regionCode,
              message: message.trim() || facilityName,
            }
          : {kind, message},
      );
    }
  };

  return (
    <>
      <Body>
        <ChipGroup role="radiogroup" aria-label={t('feedback.kindLabel')}>
          {feedbackRequest.shape.kind.options.map(option => (
            <Chip
              key={option}
              role="radio"
              label={t(`feedback.kind.${option}`)}
              selected={option === kind}
              onPress={() => edit({kind: option})}
            />
          ))}
        </ChipGroup>
        <Card>
          {isReport && (
            <>
              <TextField
                label={t('feedback.facilityName')}
                defaultValue={facilityName}
                error={tried ? nameFault : undefined}
                onChangeText={text => edit({facilityName: text})}
              />
              <PickerField
                label={t('feedback.region')}
                value={words.region(regionCode)}
                onPress={() => setChoosingRegion(true)}
              />
            </>
          )}
          <TextField
            multiline
            label={t(`feedback.message.${kind}`)}
            hint={t(`feedback.messageHint.${kind}`)}
            defaultValue={message}
            error={tried ? messageFault : undefined}
            onChangeText={text => edit({message: text})}
          />
        </Card>
      </Body>
      <FormFooter
        label={t('feedback.send')}
        fault={tried && !valid && t('common.hasFaults')}
        error={sending.error}
        busy={sending.isPending}
        onSubmit={send}
      />
      {choosingRegion && (
        <OptionSheet
          title={t('feedback.region')}
          options={REGION_CODES.map(value => ({
            value,
            label: words.region(value),
          }))}
          selected={regionCode}
          onSelect={code => edit({regionCode: code})}
          onClose={() => setChoosingRegion(false)}
        />
      )}
    </>
  );
}
