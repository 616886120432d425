import { StackActions, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import type { Release } from '../../domain/catalog';
import {
  isOnSuperList,
  type SuperResult,
  type Tell,
} from '../../domain/superCheck';
import { ActionBar } from '../common/ActionBar';
import type { ButtonProps } from '../common/Button';

interface ResultActionsProps {
  release: Release;
  result: SuperResult;
  /** The first tell that can still change the result. */
  openTell?: Tell;
  /** The version that fits the answers better than `release`. */
  otherVersion?: Release;
  onRecheck: (tell: Tell) => void;
  onOpenVersion: (release: Release) => void;
}

export function ResultActions({
  release,
  result,
  openTell,
  otherVersion,
  onRecheck,
  onOpenVersion,
}: ResultActionsProps): ReactElement {
  const navigation = useNavigation();
  const params = { releaseId: release.id };

  function getPrimaryAction(): ButtonProps {
    if (openTell) {
      return {
        label: `Recheck ${openTell}`,
        onPress: () => onRecheck(openTell),
      };
    }
    // Adding `release` here would value the car at the wrong version's prices.
    if (otherVersion) {
      return {
        label: isOnSuperList(otherVersion)
          ? 'See the Super'
          : 'See the regular',
        onPress: () => onOpenVersion(otherVersion),
      };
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
    onPress: () => navigation.dispatch(StackActions.popTo('Verdict', params)),
  };
  return <ActionBar actions={[exitAction, getPrimaryAction()]} />;
}
