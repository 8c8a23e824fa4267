export const subscription = {
  title: 'Subscription',
  row: {
    trial: 'Try Pro free for 7 days',
    free: 'Get Pro for fewer ads',
    pro: 'Pinecap Pro is active',
  },
  productName: 'Pinecap Pro',
  benefits: { banner: 'No banner ad', appOpen: 'No ad when the app opens' },
  unchanged:
    'With Pro you still see the short ad before each photo analysis, and the limit stays at 40 a day.',
  planChoice: 'Plan',
  plans: { yearly: 'Yearly', monthly: 'Monthly' },
  price: { yearly: '{{price}} / year', monthly: '{{price}} / month' },
  recurringPrice: { yearly: '{{price}} a year', monthly: '{{price}} a month' },
  trial: '7-day free trial',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  trialTerms:
    'Free for 7 days, then {{recurringPrice}}. Renews until you cancel in your store account, at least 24 hours before a period ends.',
  renewalTerms:
    '{{recurringPrice}}. Renews until you cancel in your store account, at least 24 hours before a period ends.',
  restore: 'Restore',
  manage: 'Manage subscription',
  manageFailed: 'The store couldn’t be opened.',
  terms: 'Terms',
  privacy: 'Privacy',
  unavailable: {
    title: 'Pro isn’t on sale right now',
    message: 'Everything in Pinecap keeps working without it.',
  },
  active: {
    title: 'You have Pinecap Pro',
    until: 'Active until {{date}}',
    renews: '{{plan}} plan. Renews on {{date}}.',
    trial: '{{plan}} plan. Free until {{date}}, then it renews.',
    ends: '{{plan}} plan. Ends on {{date}} and won’t renew.',
  },
  suspended: {
    title: 'Your subscription is on hold',
    message:
      'It is paused or a payment failed. Pro returns once that is settled in your store account.',
  },
  activated: 'Pinecap Pro is now active',
  problems: {
    cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
    pending: {
      title: 'Waiting for your payment',
      message: 'Pro starts by itself once the store approves it. You can leave this screen.',
    },
    failed: {
      title: 'The purchase didn’t go through',
      message: 'Check your signal and the payment method in your store account, then try again.',
    },
    already_owned: {
      title: 'Your store account already has Pro',
      message: 'Tap Restore to move it to this Pinecap account. You won’t pay again.',
    },
    unconfirmed: {
      title: 'We couldn’t confirm your purchase yet',
      message: 'It isn’t lost. Pinecap tries again whenever you open it, or tap Restore.',
    },
    nothing_to_restore: {
      title: 'Nothing to restore',
      message: 'The store account on this phone has no active Pinecap Pro.',
    },
    restore_failed: { title: 'Restore didn’t work', message: 'Check your signal and try again.' },
  },
} as const;
