import { useMutation, useQuery } from '@tanstack/react-query';
import { Unanswered } from '@api/unanswered';
import type { CallInput, CallName } from '@core/calls';
import { runtime } from '@/lib';
import { reconnect } from '@/services/connection';

/** A call that needs the network. Listeners bring its effects to every list, so nothing is refetched. */
export const useCall = <Name extends CallName>(name: Name) =>
  useMutation({
    mutationFn: (input: CallInput<Name>) => runtime().api.call(name, input),
    onError: error => error instanceof Unanswered && reconnect(),
  });

/** What a call that only reads answers. No copy is kept, so it needs the network. */
export const useAnswer = <Name extends CallName>(name: Name, input: CallInput<Name>) =>
  useQuery({ queryKey: [name, input], queryFn: () => runtime().api.call(name, input) });
