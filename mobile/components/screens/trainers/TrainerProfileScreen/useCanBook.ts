import {useMember} from '@/hooks/useAccount';

/** Coaches, trainers and facility owners can be guardians, so they can book too. */
export function useCanBook(trainerId: string): boolean {
  const {id, role} = useMember();
  return id !== trainerId && role !== 'admin';
}
