import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { Release } from '../../domain/catalog';
import type { Condition } from '../../domain/sale';
import {
  isOnSuperList,
  type SuperResult,
  type Tell,
} from '../../domain/superCheck';
import type { ButtonProps } from '../common/Button';
import { StepActionBar } from './StepActionBar';

interface ResultActionsProps {
  release: Release;
  condition: Condition;
  result: SuperResult;
  /** The first tell to recheck. */
  openTell?: Tell;
  /** The version that fits the answers better than `release`. */
  otherVersion?: Release;
  onRecheck: (tell: Tell) => void;
  onOpenVersion: (release: Release) => void;
}

export function ResultActions({
  release,
  condition,
  result,
  openTell,
  otherVersion,
  onRecheck,
  onOpenVersion,
}: ResultActionsProps): ReactElement {
  const navigation = useNavigation();
  const params = { releaseId: release.id, condition };

  function getPrimaryAction(): ButtonProps | null {
    if (openTell) {
      return {
        label: `Recheck ${openTell}`,
        onPress: () => onRecheck(openTell),
      };
    }
    if (otherVersion) {
      return {
        label: isOnSuperList(otherVersion)
          ? 'See the Super'
          : 'See the regular',
        onPress: () => onOpenVersion(otherVersion),
      };
    }
    // Adding `release` would value a rejected car at the Super's prices.
    if (result === 'no' && isOnSuperList(release)) {
      return null;
    }
    return {
      label: 'Add to garage',
      icon: Plus,
      onPress: () => navigation.navigate('GarageItem', params),
    };
  }

  const exitAction: ButtonProps = {
    label: result === 'yes' ? 'See sold prices' : 'Done',
    variant: 'secondary',
    onPress: () =>
      navigation.dispatch(
        StackActions.popTo('Verdict', {
          ...params,
          shouldScrollToPrices: result === 'yes',
        }),
      ),
  };
  const primaryAction = getPrimaryAction();
  return (
    <StepActionBar
      step="result"
      actions={primaryAction ? [exitAction, primaryAction] : [exitAction]}
    />
  );
}
