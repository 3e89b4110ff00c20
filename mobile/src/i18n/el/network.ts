import type { network as english } from '../en/network';
import type { Translation } from '../translation';

export const network: Translation<typeof english> = {
  offline: 'Εκτός σύνδεσης – ενημέρωση {{time}}',
  retrying: 'Σύνδεση…',
  updated: 'Ενημέρωση {{time}}',
  stale: 'Παλιά στοιχεία',
  failedMessage: 'Ελέγξτε τη σύνδεσή σας και δοκιμάστε ξανά.',
  loadMoreFailed: 'Η συνέχεια δεν φορτώθηκε.',
  withdrawn: {
    title: 'Δεν είναι πια διαθέσιμο',
    message: 'Το περιεχόμενο αποσύρθηκε μετά τη δημοσίευσή του.',
  },
  unavailable: {
    title: 'Μη διαθέσιμα δεδομένα',
    message: 'Δεν λαμβάνουμε αυτές τις πληροφορίες προς το παρόν.',
  },
  storageWriteFailed: 'Η αλλαγή σας δεν αποθηκεύτηκε. Ελευθερώστε χώρο στο κινητό σας.',
};
