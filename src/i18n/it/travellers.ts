import type { FieldErrorKey } from '../../utils/travellers/travellers';

export const travellers = {
  firstName: 'Nome',
  lastName: 'Cognome',
  birthDate: 'Data di nascita',
  birthDatePlaceholder: 'GG/MM/AAAA',
  documentNo: 'Numero del documento (facoltativo)',
  errors: {
    firstNameMissing: 'Inserisci il nome.',
    lastNameMissing: 'Inserisci il cognome.',
    nameInvalid: 'Usa solo lettere, spazi, trattini e apostrofi.',
    birthDateMissing: 'Inserisci la data di nascita.',
    birthDateInvalid: 'Data non valida. Scrivi giorno, mese e anno: 25/03/1990.',
    birthDateInFuture: 'La data di nascita non può essere nel futuro.',
    duplicateTraveller: 'Hai già inserito una persona con questo nome e questa data di nascita.',
    phoneInvalid: 'Controlla il numero. Se non è italiano, aggiungi il prefisso internazionale.',
    tooLong: 'Il testo è troppo lungo.',
    refused: 'Questo dato non è valido. Confrontalo con il documento.',
  } satisfies Record<FieldErrorKey, string>,
};
