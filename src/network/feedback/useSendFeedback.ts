import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import uuid from 'react-native-uuid';
import type {FeedbackRequest} from '../../../domain/contract/feedback';
import {feedbackSent} from '../../shared/redux/feedbackDraft';
import {useDeviceDispatch} from '../../shared/redux/hooks';
import {useSession} from '../../shared/session/useSession';

/** Sends feedback. The same words sent again after a lost reply are stored once. */
export function useSendFeedback() {
  const {backend} = useSession();
  const dispatch = useDeviceDispatch();
  const idOfWords = useRef<Record<string, string>>({});
  return useMutation({
    mutationFn(feedback: FeedbackRequest) {
      const id = (idOfWords.current[JSON.stringify(feedback)] ??= uuid.v4());
      return backend.sendFeedback({id, ...feedback});
    },
    onSuccess: () => dispatch(feedbackSent()),
  });
}
