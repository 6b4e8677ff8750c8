import type { Translations } from '../it';

export const checkout: Translations['checkout'] = {
  step: 'Step {{stepNumber}} of {{stepCount}}',
  titles: {
    CheckoutTravellers: 'Who is travelling?',
    CheckoutExtras: 'Any extras?',
    CheckoutPlan: 'How will you pay?',
    CheckoutMethod: 'Review and book',
  },
  seeOtherDates: 'See other dates',
  reviewOffer: 'Review the offer',
  seeBookings: 'Go to your bookings',
  travellersKept: 'The details you have entered are saved.',
  ages: {
    adult: '18 or older',
    underOne: 'under 1 year old',
    years_one: '{{count}} year old',
    years_other: '{{count}} years old',
  },
  travellers: {
    introduction: 'Enter names and dates as on the travel document. We save them for next time.',
    adult: 'Adult {{slotNumber}}',
    child: 'Child {{slotNumber}}',
    ageOnReturn: 'On return: {{age}}',
    choose: 'Choose',
    chooseFor: 'Choose a saved traveller for {{slotTitle}}',
    saved: 'Saved travellers',
    someoneElse: 'Someone else',
    checkBirthDates: 'Check the dates of birth',
    contacts: 'Contact details',
    emailNote: 'We will write to {{email}}',
    phone: 'Phone (optional)',
    phoneHint: 'To reach you if the trip changes.',
  },
  extras: {
    introduction: 'Flights, hotel and transfers are already in the price. Every extra is optional.',
    empty: 'Flights, hotel and transfers are already in the price. This departure has no extras.',
  },
  plan: {
    title: 'Payment plan',
    names: {
      full: 'Pay in full',
      deposit: 'Deposit and balance',
      instalments: '3 equal instalments',
    },
    summaries: {
      full: 'One payment',
      deposit: '{{secondAmount}} by {{secondDate}}',
      instalments: 'Then {{secondDate}} and {{thirdDate}}',
    },
    noExtraCost: 'At no extra cost',
    amountToday: '{{amount}} today',
    totalTooLow: '{{plan}}: only for a total of at least {{minTotal}}.',
    departureTooSoon_one:
      '{{plan}}: only {{minDayCount}} or more days before departure, and you leave in {{count}} day.',
    departureTooSoon_other:
      '{{plan}}: only {{minDayCount}} or more days before departure, and you leave in {{count}} days.',
    readTerms: 'Read all the terms',
    accept: 'I have read and accept the terms',
    acceptScope: 'Including fees and entry requirements',
    acceptanceMissing: 'Accept the terms to continue.',
    planMissing: 'Choose a payment plan, then accept the terms.',
  },
  method: {
    dueToday: 'Due today',
    totalLabel: 'Total ({{amount}} today)',
    schedule: 'Due dates',
    termsScope: 'Fees, rights and entry requirements',
    edit: 'Edit',
    editStep: {
      CheckoutTravellers: 'Edit the travellers',
      CheckoutExtras: 'Edit the extras',
      CheckoutPlan: 'Edit the payment plan',
    },
    submit: 'Book with obligation to pay',
    signInToBook: 'Sign in to complete the booking. Your details stay here.',
    earlierBooking:
      'Your earlier request had already arrived: here is the booking, without your latest changes.',
  },
  unanswered: {
    title: 'We don’t know if your request arrived',
    retry: 'It is safe to try again.',
    noSecondBooking: 'We will not make a second booking.',
    checkBookings: 'Your booking may already exist. Check before you choose another date.',
  },
  change: {
    titles: {
      increase: 'The price has gone up',
      decrease: 'The price has gone down',
      plan: 'Plan no longer available',
      schedule: 'The due dates have changed',
      terms: 'The terms have changed',
    },
    oldValue: 'Before',
    newValue: 'Now',
    increase: '{{amount}} more',
    decrease: '{{amount}} less',
    rateReason: 'The rates for this departure were updated after you chose it.',
    ageReason:
      '{{firstName}} will be {{newAge}} on the return date, but the price was for someone {{oldAge}}.',
    scheduleFollowsTotal: 'The amounts due change with the total.',
    scheduleFollowsDate:
      'Due dates count from the day you book, so we have recalculated them from today.',
    planRemoved:
      'With today’s date and total, “{{plan}}” is no longer available. Choose another plan.',
    planUnavailable: 'Not available',
    termsReason: 'The organiser has updated the travel terms. Read and accept them again.',
    acceptTotal: 'Accept the new total',
    reviewPlan: 'Review plan and terms',
    correctBirthDates: 'Correct the birth dates',
  },
  terms: {
    title: 'Travel terms',
    version: 'Version {{version}}',
    sections: {
      paymentConditions: 'Payment conditions',
      cancellationFees: 'Cancellation fees',
      entryRequirements: 'Entry requirements',
      packageTravelRights: 'Your rights',
      organiserContacts: 'Organiser’s contacts',
    },
  },
  resume: {
    title: 'Finish your booking',
    payment: 'Finish your payment',
    discard: 'Delete the draft booking',
    discarded: 'Draft deleted',
    undo: 'Undo',
  },
  replaceDraft: {
    title: 'Replace your draft?',
    message:
      'You had started booking {{property}} ({{dates}}). If you continue, you lose the details entered in that draft.',
    confirm: 'Replace and continue',
    cancel: 'Keep the draft',
  },
  missingDraft: {
    screenTitle: 'Booking',
    title: 'No booking in progress',
    message: 'The draft belonged to another account. Choose the offer again to book with this one.',
    action: 'Back to the offers',
  },
};
