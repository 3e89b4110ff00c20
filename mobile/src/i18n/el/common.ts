import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  tabs: { Home: 'Αρχική', News: 'Ειδήσεις', Live: 'Ζωντανά', Events: 'Ατζέντα', Radio: 'Ράδιο' },
  all: 'Όλα',
  back: 'Πίσω',
  cancel: 'Άκυρο',
  clearSearch: 'Καθαρισμός αναζήτησης',
  close: 'Κλείσιμο',
  delete: 'Διαγραφή',
  loading: 'Φόρτωση',
  retry: 'Επανάληψη',
  share: 'Κοινοποίηση',
  undo: 'Αναίρεση',
  linkFailed: 'Ο σύνδεσμος δεν άνοιξε.',
  shareFailed: 'Η κοινοποίηση δεν έγινε. Δοκιμάστε ξανά.',
  screenFailed: 'Κάτι πήγε στραβά',
  notFound: {
    title: 'Η σελίδα δεν βρέθηκε',
    message: 'Ο σύνδεσμος ίσως είναι ελλιπής ή χρειάζεται νεότερη έκδοση του Fanari.',
    action: 'Στην Αρχική',
  },
};
