import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product } from '@/billing/billing';
import { useServices } from '@/services/services';

export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts() });
}
