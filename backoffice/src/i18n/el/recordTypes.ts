import type * as english from '../en/recordTypes';

export const recordTypes: typeof english.recordTypes = {
  articles: {
    title: 'Άρθρα',
    create: 'Νέο άρθρο',
    description: 'Η ροή ειδήσεων. Ανοίξτε ένα άρθρο για προβολή, απόκρυψη ή σήμανση ως έκτακτο.',
  },
  events: {
    title: 'Εκδηλώσεις',
    create: 'Νέα εκδήλωση',
    description: 'Συναυλίες, θέατρο, φεστιβάλ και αθλητισμός, με τις προσεχείς πρώτες.',
  },
  flights: {
    title: 'Πτήσεις',
    create: 'Νέα πτήση',
    description: 'Αφίξεις στο αεροδρόμιο, σε ώρα νησιού.',
  },
  quakes: {
    title: 'Σεισμοί',
    create: 'Νέος σεισμός',
    description: 'Σεισμοί στην περιοχή, σε ώρα νησιού.',
  },
  yachts: {
    title: 'Θαλαμηγοί',
    create: 'Νέα θαλαμηγός',
    description: 'Η εφαρμογή δείχνει κάθε θαλαμηγό για 24 ώρες από τον τελευταίο εντοπισμό της.',
  },
  'cruise-calls': {
    title: 'Κρουαζιέρες',
    create: 'Νέα άφιξη πλοίου',
    description: 'Κρουαζιερόπλοια που προσεγγίζουν το λιμάνι, σε ώρα νησιού.',
  },
  beaches: {
    title: 'Κατάλογος παραλιών',
    create: 'Νέα παραλία',
    description: 'Οι παραλίες από τις οποίες επιλέγεται το Top 10.',
  },
  'beach-ranks': {
    title: 'Αρχείο Top 10',
    create: 'Νέα κατάταξη',
    description: 'Όλες οι δημοσιευμένες θέσεις, ανά ημέρα.',
  },
  cameras: {
    title: 'Κάμερες',
    create: 'Νέα κάμερα',
    description: 'Ζωντανή εικόνα. Κάθε ροή ελέγχεται δύο φορές το λεπτό.',
  },
  'daily-info': {
    title: 'Λέξεις και γιορτές',
    create: 'Νέα ημέρα',
    description: 'Μία λέξη της ντοπιολαλιάς και οι ονομαστικές γιορτές κάθε ημέρας.',
  },
  weather: {
    title: 'Καιρός',
    create: 'Νέο δελτίο καιρού',
    description: 'Οι συνθήκες και η πρόγνωση κάθε ημέρας.',
  },
  'radio-station': {
    title: 'Σταθμός',
    create: 'Ρύθμιση σταθμού',
    description: 'Το όνομα, το λογότυπο και η ζωντανή ροή του σταθμού.',
  },
  'radio-shows': {
    title: 'Πρόγραμμα',
    create: 'Νέα εκπομπή',
    description: 'Το εβδομαδιαίο πρόγραμμα. Λήξη πριν από την έναρξη σημαίνει μετά τα μεσάνυχτα.',
  },
  'now-playing': {
    title: 'Παίζει τώρα',
    create: 'Ορισμός τίτλου',
    description: 'Ό,τι δείχνει η οθόνη του ραδιοφώνου ότι παίζει.',
  },
  'podcast-episodes': {
    title: 'Podcast',
    create: 'Νέο επεισόδιο',
    description: 'Τα επεισόδια με τον ίδιο τίτλο εκπομπής αποτελούν ένα podcast.',
  },
};
