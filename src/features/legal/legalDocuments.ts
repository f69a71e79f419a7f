import { Platform } from 'react-native';
import type { ArticleSection } from '../../components/Article';

const STORE_NAME = Platform.OS === 'ios' ? 'the App Store' : 'Google Play';

interface LegalDocument {
  title: string;
  sections: ArticleSection[];
}

export const LEGAL_DOCUMENTS: Record<'privacy' | 'terms', LegalDocument> = {
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'No data is collected',
        text: 'Giusto has no account, no advertising, no analytics and no server. We receive nothing about you or your music.',
      },
      {
        heading: 'Your audio stays here',
        text: 'Tracks, edits and exports are kept on this phone and left out of its cloud backup. A file leaves only when you share it or save it somewhere else. Deleting a project removes its audio and its exports from Giusto.',
      },
      {
        heading: 'Only the files you choose',
        text: 'Giusto sees a file or a video only when you pick it. It does not use the microphone, the camera or your location.',
      },
      {
        heading: 'Purchases',
        text: `Pro is sold by ${STORE_NAME}, which handles the payment, and checks whether Pro is active, under its own privacy policy. Giusto never sees your payment details. It keeps the store’s answer on this phone so that Pro works offline.`,
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Your music',
        text: 'What you import and export remains yours, or its owner’s. You are responsible for having the right to change, perform or share a recording.',
      },
      {
        heading: 'Giusto Pro',
        text: `Pro is a subscription that unlocks the Speed Map. Its price and period are shown before you buy. It is charged to your account with ${STORE_NAME} and renews automatically unless you cancel at least 24 hours before the period ends.`,
      },
      {
        heading: 'Cancelling and refunds',
        text: `Cancel at any time in your subscriptions with ${STORE_NAME}, which also handles refunds. When Pro ends, your Speed Maps are kept but turned off. Files that you exported stay as they are.`,
      },
      {
        heading: 'No warranty',
        text: 'Giusto is provided as it is, as far as the law allows. Keep your original recordings, and listen to an export before you rely on it. Nothing here limits your rights as a consumer or under the open-source licences listed in Settings.',
      },
    ],
  },
};
