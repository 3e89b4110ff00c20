import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  title: 'Ειδοποιήσεις',
  loadFailed: 'Οι ειδοποιήσεις δεν φορτώθηκαν',
  choose: 'Επιλογή ειδοποιήσεων',
  period: 'Όλες οι ειδοποιήσεις των τελευταίων 7 ημερών, ακόμη και όσες δεν έχετε ενεργοποιήσει.',
  empty: {
    title: 'Ήσυχη εβδομάδα',
    message: 'Δεν στάλθηκε καμία ειδοποίηση τις τελευταίες 7 ημέρες.',
  },
  invitation: { title: 'Μάθετέ το πρώτοι', message: 'Ειδοποιήσεις ακόμη και με το Fanari κλειστό' },
  permission: {
    title: 'Οι ειδοποιήσεις του Fanari είναι ανενεργές',
    message: 'Οι επιλογές σας διατηρούνται και θα ισχύσουν μόλις επιτρέψετε τις ειδοποιήσεις.',
    action: 'Άνοιγμα ρυθμίσεων',
  },
  channels: {
    breaking: 'Έκτακτα νέα',
    quakes: 'Σεισμοί',
    cruise: 'Αφίξεις κρουαζιερόπλοιων',
    topbeach: 'Κορυφαία παραλία',
    'events-concert': 'Νέες εκδηλώσεις: συναυλίες',
    'events-theatre': 'Νέες εκδηλώσεις: θέατρο',
    'events-festival': 'Νέες εκδηλώσεις: φεστιβάλ',
    'events-sport': 'Νέες εκδηλώσεις: αθλητισμός',
    'events-other': 'Νέες εκδηλώσεις: άλλες',
    quiet: 'Αθόρυβες και νυχτερινές ειδοποιήσεις',
    reminders: 'Υπενθυμίσεις εκδηλώσεων',
  },
};
