import type { ButtonProps } from '../../components/Button';
import { useConfirmConditionsAction } from '../../lib/store/useConfirmConditionsAction';
import { useLegFuelAction } from '../../lib/store/useLegFuelAction';

/** Each action resolves one notice of the verdict, and is null while that notice is absent. */
export interface NoticeActions {
  confirmAction: ButtonProps | null;
  legFuelAction: ButtonProps | null;
}

export function useNoticeActions(): NoticeActions {
  return { confirmAction: useConfirmConditionsAction(), legFuelAction: useLegFuelAction() };
}
