import type { cameras as english } from '../en/cameras';
import type { Translation } from '../translation';

export const cameras: Translation<typeof english> = {
  title: 'Κάμερες',
  status: { live: 'Ζωντανά', offline: 'Ανενεργή', needsConnection: 'Χωρίς σύνδεση' },
  connecting: 'Σύνδεση…',
  streamLabel: 'Ζωντανή εικόνα: {{name}}',
  mute: 'Σίγαση',
  unmute: 'Ενεργοποίηση ήχου',
  rotateToLandscape: 'Οριζόντια προβολή',
  rotateToPortrait: 'Κατακόρυφη προβολή',
  moreCameras: 'Άλλες κάμερες',
  loadFailed: 'Οι κάμερες δεν φορτώθηκαν',
  needsConnectionMessage: 'Η εικόνα θα ξεκινήσει μόλις συνδεθείτε ξανά.',
  offline: {
    title: 'Κάμερα εκτός λειτουργίας',
    message: 'Δεν στέλνει εικόνα αυτή τη στιγμή. Δοκιμάστε ξανά σε λίγο.',
  },
  empty: {
    title: 'Δεν υπάρχουν ακόμη κάμερες',
    message: 'Εδώ θα εμφανίζονται ζωντανές εικόνες από το νησί.',
  },
  unlisted: { title: 'Η κάμερα δεν υπάρχει πια', action: 'Όλες οι κάμερες' },
};
