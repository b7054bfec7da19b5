import type { OutputServices } from '@/src/types/output.type';
import { createFileEncoder } from './file-encoder.service';
import { createKeepAwake } from './keep-awake.service';
import { createOutput } from './output.service';
import { createThermalMonitor } from './thermal-monitor.service';

export function createOutputServices(): OutputServices {
  return {
    fileEncoder: createFileEncoder(),
    keepAwake: createKeepAwake(),
    output: createOutput(),
    thermalMonitor: createThermalMonitor(),
  };
}
