import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';

import { formatDate } from '../../domain/dates';
import {
  useCurrencySettings,
  useSaveDisplayCurrency,
} from '../../hooks/useCurrency';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { OptionSheet } from '../common/OptionSheet';
import { SectionHeader } from '../common/SectionHeader';
import { CURRENCY_NAMES } from './currencyNames';

const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(([code, name]) => ({
  value: code,
  label: `${name} (${code})`,
}));

export function CurrencySection(): ReactElement {
  const settings = useCurrencySettings();
  const saveMutation = useSaveDisplayCurrency();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SectionHeader title="Prices" />
      <ListCard>
        <ListRow
          icon={Coins}
          title="Display currency"
          description={
            settings?.exchangeRates
              ? `Converted at the European Central Bank's rates of ${formatDate(settings.exchangeRates.publishedOn)}`
              : 'Amounts keep their own currency until exchange rates download'
          }
          value={settings?.displayCurrency}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {saveMutation.isError && (
        <Notice
          tone="error"
          title="Couldn't save the currency"
          message="Free up some space on your phone, then try again."
        />
      )}
      {isSheetOpen && settings && (
        <OptionSheet
          title="Display currency"
          options={CURRENCY_OPTIONS}
          value={settings.displayCurrency}
          onChange={saveMutation.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
