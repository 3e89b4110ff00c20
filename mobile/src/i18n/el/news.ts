import type { news as english } from '../en/news';
import type { Translation } from '../translation';

export const news: Translation<typeof english> = {
  title: 'Ειδήσεις',
  categories: 'Κατηγορίες',
  breaking: 'Έκτακτο',
  loadFailed: 'Οι ειδήσεις δεν φορτώθηκαν',
  empty: {
    title: 'Δεν υπάρχουν ακόμη ειδήσεις',
    message: 'Τα νέα άρθρα εμφανίζονται εδώ μόλις δημοσιευτούν.',
  },
  article: {
    loadFailed: 'Το άρθρο δεν φορτώθηκε',
    withdrawn: 'Το άρθρο έχει αποσυρθεί',
    withdrawnMessage: 'Η σύνταξη το απέσυρε ή ο σύνδεσμος δεν ισχύει πια.',
    readingTime: '{{minutes}}′ ανάγνωση',
    related: 'Σχετικά άρθρα',
    openWebsite: 'Διαβάστε στον ιστότοπο',
    textSize: 'Μέγεθος κειμένου',
    smallerText: 'Μικρότερο κείμενο',
    largerText: 'Μεγαλύτερο κείμενο',
  },
  saved: {
    title: 'Αποθηκευμένα',
    add: 'Αποθήκευση άρθρου: {{title}}',
    remove: 'Αφαίρεση από τα αποθηκευμένα: {{title}}',
    savedToday: 'Σήμερα',
    total: '{{articleCount}} από {{limit}} · διαθέσιμα χωρίς σύνδεση',
    removed: 'Το άρθρο αφαιρέθηκε',
    saveFailed: 'Το άρθρο δεν αποθηκεύτηκε. Ελευθερώστε χώρο στο κινητό σας.',
    limitReached: 'Έχετε {{limit}} αποθηκευμένα άρθρα. Διαγράψτε μερικά για να προσθέσετε άλλα.',
    manage: 'Διαχείριση',
    emptyTitle: 'Δεν έχετε αποθηκευμένα άρθρα',
    emptyMessage: 'Πατήστε τον σελιδοδείκτη σε ένα άρθρο για να το έχετε εδώ και χωρίς σύνδεση.',
  },
  browse: 'Δείτε τις ειδήσεις',
};
