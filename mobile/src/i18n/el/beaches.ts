import type { beaches as english } from '../en/beaches';
import type { Translation } from '../translation';

export const beaches: Translation<typeof english> = {
  title: 'Top 10 παραλίες',
  updatedAt: 'Ενημερώθηκε στις {{time}}',
  updatedOnDate: 'Ενημερώθηκε στις {{time}}, {{date}}',
  earlierList: 'Η σημερινή λίστα δεν είναι ακόμη διαθέσιμη. Βλέπετε την πιο πρόσφατη ({{date}}).',
  rankToday: 'Νο {{rank}} σήμερα',
  rankOnDate: 'Νο {{rank}} στις {{date}}',
  reason: 'Γιατί μπήκε στη λίστα',
  showOnMap: 'Προβολή στον χάρτη',
  distance: '{{distance}} χλμ. από {{town}}',
  mapLabel: 'Χάρτης με την παραλία {{name}}',
  loadFailed: 'Οι παραλίες δεν φορτώθηκαν',
  empty: {
    title: 'Δεν υπάρχει ακόμη Top 10',
    message: 'Η σύνταξη δεν έχει δημοσιεύσει λίστα. Δείτε ξανά αργότερα.',
  },
  unlisted: {
    title: 'Εκτός Top 10',
    message: 'Η λίστα αλλάζει κάθε μέρα και αυτή η παραλία δεν είναι στην πιο πρόσφατη.',
    action: 'Δείτε το Top 10',
  },
  noLocation: 'Η παραλία δεν είναι ακόμη στον χάρτη',
};
