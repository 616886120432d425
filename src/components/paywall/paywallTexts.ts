import Clock from 'lucide-react-native/icons/clock';

import { STORE } from '../../constants/store';
import type { Plan } from '../../domain/entitlement';
import { FREE_IDENTIFICATION_LIMIT } from '../../domain/quota';
import type { StoreRequest, StoreResult } from '../../hooks/usePurchase';
import type { PaywallTrigger } from '../../navigation/routes';
import type { Product } from '../../services/types/billing';
import type { NoticeProps } from '../common/Notice';

export const PLAN_TEXTS: Record<
  Plan,
  { name: string; renewal: string; period: string }
> = {
  annual: { name: 'Annual', renewal: 'Renews yearly', period: 'a year' },
  lifetime: { name: 'Lifetime', renewal: 'Pay once', period: 'once' },
  weekly: { name: 'Weekly', renewal: 'Renews weekly', period: 'a week' },
};

export const REASON_TEXTS: Record<PaywallTrigger['reason'], string> = {
  quota: `You've used your ${FREE_IDENTIFICATION_LIMIT} free identifications.`,
  comps: 'The full list of sales is part of Pro.',
  history: 'Price history is part of Pro.',
  garageValue: "Your garage's worth is part of Pro.",
  pegCheck: 'Pro starts every Peg Check with a fresh list.',
  upgrade: 'Every car and every sale, without limits.',
};

export const RESULT_NOTICES: Record<StoreResult['status'], NoticeProps | null> =
  {
    purchased: null,
    pending: {
      icon: Clock,
      title: 'Waiting for approval',
      message: 'Reopen Castmark once approved.',
    },
    cancelled: {
      title: 'Purchase cancelled',
      message: "You haven't been charged.",
    },
    nothingToRestore: {
      title: 'Nothing to restore',
      message: `No plan on this ${STORE.name} account.`,
    },
  };

export const OFFLINE_NOTICE: NoticeProps = {
  tone: 'error',
  title: "Offline – can't reach the store",
  message: "Try again when you're back online.",
};

export function describeFailure(request: StoreRequest): NoticeProps {
  return request === 'restore'
    ? {
        tone: 'error',
        title: "Couldn't restore purchases",
        message: 'Check your connection and try again.',
      }
    : {
        tone: 'error',
        title: "The purchase didn't go through",
        message: 'Charged anyway? Tap Restore.',
      };
}

export function formatPlanPrice({ plan, localizedPrice }: Product): string {
  return `${localizedPrice} ${PLAN_TEXTS[plan].period}`;
}

export function describeRenewal(plan: Plan): string {
  return plan === 'lifetime'
    ? 'One payment, no renewal.'
    : 'Renews automatically. Cancel any time.';
}
