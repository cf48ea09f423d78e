import type { OcrReply } from '@wayword/contract/api';
import { AUTO } from '@wayword/contract/languages';
import { LIMITS } from '@wayword/contract/limits';
import { SAME_LANGUAGE } from '../constants/messages';
import { uploadFormat } from '../scan/uploadFormat';
import type { Camera, Photo } from '../services/capture';
import { discardAfter } from '../services/discardAfter';
import { callBackend } from './backend';
import { reportFailure } from './failures';
import { limitText } from './limitText';
import { retake, SCAN_TASK, selectScanPair, translateScan } from './scanReview';
import { scanChanged } from './slices/scan';
import { hideFailure, showToast, type Toast } from './slices/toast';
import type { AppThunk } from './types';

const extractText =
  (photo: Photo, signal: AbortSignal): AppThunk<Promise<OcrReply>> =>
  async (dispatch, getState) => {
    const jpeg = await discardAfter(photo, () =>
      photo.saveJpeg(uploadFormat(photo)),
    );
    return discardAfter(jpeg, ({ uri, upload }) => {
      if (!signal.aborted) {
        dispatch(scanChanged({ step: { name: 'reading', still: uri } }));
      }
      const { source } = getState().scan;
      const lang = source === AUTO ? undefined : source;
      return dispatch(callBackend('ocr', { image: upload, lang }, { signal }));
    });
  };

const review =
  (reply: OcrReply): AppThunk =>
  dispatch => {
    const text = dispatch(limitText('', reply.text.trim(), LIMITS.text));
    const hasUnreadLines = !!reply.unreadLines;
    dispatch(
      scanChanged({
        step: text
          ? { name: 'review', text, hasUnreadLines }
          : { name: 'noText', hasUnreadLines },
      }),
    );
    dispatch(translateScan());
  };

const scan =
  (
    getPhoto: () => Promise<Photo | undefined>,
    deviceFailure: Toast,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { tasks }) => {
    const { source, target } = selectScanPair(getState());
    if (source === target) {
      dispatch(showToast({ message: SAME_LANGUAGE }));
      return;
    }
    const signal = tasks.begin(SCAN_TASK);
    dispatch(hideFailure());
    try {
      const photo = await getPhoto();
      const reply = photo && (await dispatch(extractText(photo, signal)));
      if (reply && !signal.aborted) {
        dispatch(review(reply));
      }
    } catch (error) {
      if (!signal.aborted) {
        dispatch(retake());
        dispatch(reportFailure(error, deviceFailure));
      }
    }
  };

export const scanWithCamera =
  (camera: Camera): AppThunk =>
  (dispatch, getState) => {
    const takePhoto = () => {
      dispatch(scanChanged({ step: { name: 'reading' } }));
      return camera.takePhoto({ flash: getState().scan.flash });
    };
    dispatch(
      scan(takePhoto, {
        message: "Couldn't take the photo",
        detail: 'Try again, or choose one that you already have.',
      }),
    );
  };

export const scanFromGallery =
  (): AppThunk =>
  (dispatch, _, { gallery }) => {
    dispatch(
      scan(() => gallery.pickPhoto(), {
        message: "Couldn't open that photo",
        detail: 'Choose another one.',
      }),
    );
  };
