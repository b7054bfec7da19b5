import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  formatEndpoint,
  parseSenderAddress,
} from '@/src/libs/stream/sender-address';
import { probeSender } from '@/src/libs/stream/sender-probe';
import {
  networkInputFormSchema,
  type NetworkFormError,
} from '@/src/schema/network-input-form.schema';
import {
  rememberAccessCode,
  requestPeerScan,
  selectRememberedCode,
  useNetworkStore,
} from '@/src/store/useNetworkStore';
import type { PlayableConfigs } from '@/src/types/playable.type';
import type { TcpEndpoint } from '@/src/types/tcp.type';
import { useServices } from './useServices';

type SenderConfig = PlayableConfigs['network'];

/** What is known about the sender at `endpoint` without asking it. */
function describeSender(
  { host, port }: TcpEndpoint,
  selectedSender?: SenderConfig,
): SenderConfig {
  const known = [...useNetworkStore.getState().peers, selectedSender].find(
    sender => sender?.host === host && sender.port === port,
  );
  return known ?? { peerId: null, name: host, host, port };
}

function getRememberedCode(sender?: SenderConfig): string | undefined {
  return sender && selectRememberedCode(useNetworkStore.getState(), sender);
}

/** Checks the address and access code with the sender before it calls `onSubmit`. */
export function useNetworkInputForm(
  config: SenderConfig | undefined,
  onSubmit: (config: SenderConfig) => void,
) {
  const services = useServices();
  const [failure, setFailure] = useState<'unreachable' | 'unavailable'>();
  /** Keeps the sender's identity if Bonjour loses it while the form is open. */
  const [selectedSender, setSelectedSender] = useState(config);
  const isMounted = useRef(true);
  const form = useForm({
    resolver: zodResolver(networkInputFormSchema),
    defaultValues: {
      address: config ? formatEndpoint(config) : '',
      accessCode: getRememberedCode(config) ?? '',
    },
  });

  useEffect(requestPeerScan, []);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function acceptSender(sender: SenderConfig, accessCode: string): void {
    rememberAccessCode(sender, accessCode);
    onSubmit(sender);
  }

  /** Also fills in the code from a pasted URL or from an earlier connection. */
  function changeAddress(text: string): void {
    const options = { shouldValidate: form.formState.isSubmitted };
    const address = parseSenderAddress(text);
    const knownCode =
      address &&
      (address.accessCode ??
        getRememberedCode(describeSender(address, selectedSender)));
    setFailure(undefined);
    form.setValue('address', text, options);
    if (knownCode) {
      form.setValue('accessCode', knownCode, options);
    }
  }

  function selectPeer(peer: SenderConfig): void {
    setSelectedSender(peer);
    if (form.getValues('address') !== formatEndpoint(peer)) {
      // Another sender's code would count as a wrong guess here.
      form.setValue('accessCode', '');
      form.clearErrors('accessCode');
      changeAddress(formatEndpoint(peer));
    }
  }

  const submitForm = form.handleSubmit(async ({ address, accessCode }) => {
    setFailure(undefined);
    const { outcome, identity } = await probeSender(
      services,
      address,
      accessCode,
    );
    if (!isMounted.current) {
      return;
    }
    if (outcome === 'accepted') {
      acceptSender({ ...describeSender(address), ...identity }, accessCode);
    } else if (outcome === 'wrongCode' || outcome === 'rateLimited') {
      form.setError('accessCode', {
        message: outcome satisfies NetworkFormError,
      });
    } else {
      setFailure(outcome);
    }
  });

  const submitUnchecked = form.handleSubmit(({ address, accessCode }) =>
    acceptSender(describeSender(address, selectedSender), accessCode),
  );

  return {
    form,
    failure,
    changeAddress,
    selectPeer,
    submitForm,
    submitUnchecked,
  };
}
