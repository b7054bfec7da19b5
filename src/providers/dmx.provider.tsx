import { useEffect, useRef, type PropsWithChildren } from 'react';
import { createDmxSamplerSink } from '@/src/engine/sinks/dmx-sampler.sink';
import { useDmxActivity } from '@/src/hooks/useDmxActivity';
import { useEngine } from '@/src/hooks/useEngine';
import { useServices } from '@/src/hooks/useServices';
import { setPremium } from '@/src/store/useBillingStore';
import { selectFixtureSliders, useDmxStore } from '@/src/store/useDmxStore';
import { connectDmx, type DmxConnection } from './dmx-connection';

export function DmxProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const engine = useEngine();
  const connection = useRef<DmxConnection>(null);
  const { isSampling } = useDmxActivity();
  const readsPixels = useDmxStore(({ fixtures }) =>
    fixtures.some(({ colorSource }) => colorSource === 'output'),
  );

  useEffect(() => services.billing.onPremiumChange(setPremium), [services]);

  useEffect(() => {
    connection.current = connectDmx(services);
    return connection.current.disconnect;
  }, [services]);

  useEffect(() => {
    const sendSliders = () =>
      engine.setAuxiliarySliders(selectFixtureSliders(useDmxStore.getState()));
    sendSliders();
    return useDmxStore.subscribe(sendSliders);
  }, [engine]);

  useEffect(() => {
    if (isSampling) {
      return engine.attachSink(
        createDmxSamplerSink(readsPixels, sample =>
          connection.current?.writeSample(sample),
        ),
      );
    }
  }, [engine, isSampling, readsPixels]);

  return children;
}
