import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { HealthReport } from '@/domain/log/report/healthReport';
import { renderReportHtml } from '@/domain/log/report/renderReportHtml';
import { useDisplayUnits } from '@/hooks/log/useDisplayUnits';
import { useShowToast } from '@/hooks/ui/useShowToast';
import { useAppServices } from '@/hooks/useAppServices';
import { logError } from '@/lib/logError';

export function ReportActions({ report }: { report: HealthReport }) {
    const { t } = useTranslation();
    const { printHtml, sharePdf } = useAppServices().platform.printer;
    const units = useDisplayUnits();
    const showToast = useShowToast();
    const { firstDay, lastDay } = report.range;

    const { mutate: sendReport, isPending } = useMutation({
        mutationFn: (sendHtml: (html: string) => Promise<void>) => sendHtml(renderReportHtml(report, units)),
        onError(error) {
            logError('Printing the health report', error);
            showToast({ text: t('common.errors.actionFailed'), isError: true });
        }
    });

    return (
        <ButtonRow>
            <Button
                variant={sharePdf ? 'secondary' : 'primary'}
                icon="printer"
                label={t(sharePdf ? 'log.report.print' : 'log.report.printOrSave')}
                isDisabled={isPending}
                onPress={() => sendReport(printHtml)}
            />
            {sharePdf && (
                <Button
                    icon="share"
                    label={t('log.report.share')}
                    isDisabled={isPending}
                    onPress={() =>
                        sendReport((html) => sharePdf(html, t('log.report.fileName', { firstDay, lastDay })))
                    }
                />
            )}
        </ButtonRow>
    );
}
