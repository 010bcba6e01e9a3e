import { hideToast, showProgressToast } from '@/components/overlays/toast';
import { useAction } from '@/components/useAction';
import { LIGHT_COLORS } from '@/constants/colors';
import { useAppServices } from '@/contexts/AppServicesContext';
import { useCoachServices } from '@/contexts/CoachServicesContext';
import { useUnits } from '@/hooks/useUnits';
import { Exporter, type ExportRequest } from '@/services/export/Exporter';

/** Returns an action that shares a CSV or PDF file, and shows its progress and failure. */
export function useExport(): ReturnType<typeof useAction<[ExportRequest]>> {
  const { clock, files } = useAppServices();
  const { repositories } = useCoachServices();
  const units = useUnits();

  return useAction('Couldn’t export the file', async (request: ExportRequest) => {
    const exporter = new Exporter({
      repositories,
      files,
      clock,
      units,
      // Paper is white in dark mode too.
      colors: LIGHT_COLORS,
      onProgress: (fraction) =>
        fraction < 1 ? showProgressToast('Preparing your file', fraction) : hideToast(),
    });
    await exporter.shareFile(request).finally(hideToast);
  });
}
