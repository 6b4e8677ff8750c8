import { useQuery } from '@tanstack/react-query';

import { getResponseData } from '../../../api/client';
import { listPaymentMethods, type PaymentMethod } from '../../../api/generated';

const ALL_METHODS: PaymentMethod[] = ['card', 'transfer'];

export type PaymentMethods = { methods: PaymentMethod[]; selectedMethod: PaymentMethod };

/** Selects `preferredMethod` unless the server says that it does not offer it. */
export function usePaymentMethods(preferredMethod: PaymentMethod): PaymentMethods {
  const { data } = useQuery({
    queryKey: ['paymentMethods'],
    queryFn: ({ signal }) => getResponseData(listPaymentMethods({ signal })),
  });
  const methods = data?.items ?? ALL_METHODS;
  const selectedMethod = methods.includes(preferredMethod) ? preferredMethod : 'transfer';
  return { methods, selectedMethod };
}
