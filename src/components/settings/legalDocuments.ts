import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ImageIcon from 'lucide-react-native/icons/image';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { Platform } from 'react-native';

import { STORE } from '../../constants/store';
import type { StackRoutes } from '../../navigation/routes';

interface LegalDocument {
  title: string;
  headline: string;
  sections: { icon: LucideIcon; title: string; text: string }[];
}

export const INDEPENDENCE_STATEMENT =
  'Castmark is independent. It is not made or endorsed by Mattel, which owns the Hot Wheels trademarks.';

const TEXT_RECOGNIZER_STATEMENT =
  Platform.OS === 'android'
    ? "ML Kit's usage reports to Google are turned off."
    : 'Once you use Peg Check, ML Kit sends Google usage reports that cannot be turned off: an identifier for this installation, your phone model, system version and processing hardware, the app and its version, event types, timings, image format and size, and error codes. They hold no picture or text.';

export const LEGAL_DOCUMENTS: Record<
  StackRoutes['Legal']['topic'],
  LegalDocument
> = {
  privacy: {
    title: 'Privacy',
    headline: 'No account, no ads, no tracking',
    sections: [
      {
        icon: Warehouse,
        title: 'Your garage stays here',
        text: "Quantities, prices paid, notes and Super Checks are stored on this phone and in your phone's own backups. They leave it otherwise only when you export them.",
      },
      {
        icon: ScanLine,
        title: 'Scan sends one photo',
        text: "It goes to Castmark's server without location or camera details. The server reads it, replies, and keeps neither the photo nor its text.",
      },
      {
        icon: ReceiptText,
        title: 'Prices are requested by release',
        text: "The server is told which release you opened or, with Pro, which releases are in your garage. Catalog updates send your catalog's version. The server uses your network address to reply and to limit request rates, and does not log it.",
      },
      {
        icon: ScanEye,
        title: 'Peg Check reads on your phone',
        text: `Each frame is read by Google's ML Kit on this phone, then deleted. ${TEXT_RECOGNIZER_STATEMENT}`,
      },
      {
        icon: ImageIcon,
        title: 'Car photos come from the wiki',
        text: "The wiki's image host, run by Fandom, sees your network address and which photos you load.",
      },
      {
        icon: CreditCard,
        title: 'The store handles payment',
        text: `Purchases go through your ${STORE.name} account. Castmark never sees your name or payment details.`,
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    headline: 'What you can rely on',
    sections: [
      {
        icon: CreditCard,
        title: 'Castmark Pro',
        text: `Payment is charged to your ${STORE.name} account. Weekly and annual plans renew at the price shown unless you cancel there at least 24 hours before the period ends. Lifetime is one payment. The store handles refunds.`,
      },
      {
        icon: Warehouse,
        title: 'Your garage is free for good',
        text: 'When Pro ends, its features lock. Your garage stays, and you can export it at any time.',
      },
      {
        icon: ReceiptText,
        title: 'Prices are past sales',
        text: 'A range shows what other people paid. It is not an appraisal or an offer, and your car may sell for more or less.',
      },
      {
        icon: Sparkles,
        title: 'A Super Check rests on your answers',
        text: "It compares what you see with the year's list. It does not certify a car, and a list or a scan can be wrong.",
      },
      {
        icon: BookOpen,
        title: 'The catalog',
        text: 'It is adapted from the Hot Wheels Wiki and shared under CC BY-SA. Photos belong to those who contributed them.',
      },
      { icon: Scale, title: 'Independence', text: INDEPENDENCE_STATEMENT },
    ],
  },
};
