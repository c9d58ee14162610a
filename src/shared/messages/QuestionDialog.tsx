import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {Modal, ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {NoticeCard} from '../../components/NoticeCard';
import {themedStyles} from '../../styles/theme';
import type {Question} from './questions';

interface Props {
  question: Question;
  onAnswer(confirmed: boolean): void;
}

export function QuestionDialog({question, onAnswer}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => onAnswer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <NoticeCard
          icon={TriangleAlert}
          tone="danger"
          title={question.title}
          message={question.message}>
          <Button
            kind="danger"
            label={question.confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            kind="tinted"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </NoticeCard>
      </ScrollView>
    </Modal>
  );
}

const useStyles = themedStyles(({colors, largeType}) => ({
  scrim: {backgroundColor: colors.scrim},
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: largeType ? 8 : 24,
    paddingVertical: largeType ? 44 : 64,
  },
}));
