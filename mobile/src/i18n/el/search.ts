import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  title: 'Αναζήτηση',
  placeholder: 'Άρθρα, εκδηλώσεις, λέξεις',
  introTitle: 'Αναζήτηση στο κινητό σας',
  coverage:
    'Η αναζήτηση καλύπτει ό,τι έχει ληφθεί ή αποθηκευτεί σε αυτό το κινητό: {{stories}}, {{events}} και {{words}}.',
  privacy: 'Λειτουργεί χωρίς σύνδεση και ό,τι γράφετε δεν στέλνεται πουθενά.',
  noResults: 'Κανένα αποτέλεσμα',
  storyCount_one: '{{count}} άρθρο',
  storyCount_other: '{{count}} άρθρα',
  eventCount_one: '{{count}} εκδήλωση',
  eventCount_other: '{{count}} εκδηλώσεις',
  wordCount_one: '{{count}} τοπική λέξη',
  wordCount_other: '{{count}} τοπικές λέξεις',
};
