import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/common/SelectField';
import { SettingCard } from '@/components/common/SettingCard';
import { formatList } from '@/components/electives/labels';
import { termOptions } from '../words';
import { ColumnsSheet } from './ColumnsSheet';
import { RowsSheet } from './RowsSheet';

export function ImportChoices({ report, choices, onChange }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const { only, term, archiveMissing } = choices;
  const used = new Set(Object.values(report.mapping).flat());
  const close = () => setSheet(null);
  const apply = (change) => {
    onChange(change);
    close();
  };
  return (
    <>
      <SettingCard
        icon="grid-outline"
        title={t('admin.import.columns')}
        text={t('admin.import.columnsUsed', { used: used.size, count: report.columns.length })}
        onPress={() => setSheet('columns')}
      />
      <SettingCard
        icon="funnel-outline"
        title={t('admin.import.rows')}
        text={only.values.length > 0 ? `${only.column}: ${formatList(t, only.values)}` : t('admin.import.rowsHint')}
        onPress={() => setSheet('rows')}
      />
      {!report.rowsStateTerms && (
        <SelectField
          label={t('admin.fields.term')}
          hint={t('admin.import.termHint')}
          options={termOptions(t, report.terms[0])}
          value={term ?? (report.mapping.term ? null : (report.terms[0] ?? null))}
          onChange={(chosen) => onChange({ term: chosen })}
        />
      )}
      <SettingCard
        icon="archive-outline"
        title={t('admin.import.archiveMissing')}
        text={t('admin.import.archiveMissingText')}
        value={archiveMissing}
        onValueChange={(chosen) => onChange({ archiveMissing: chosen })}
      />
      {sheet === 'columns' && (
        <ColumnsSheet report={report} map={choices.map} onApply={(map) => apply({ map })} onClose={close} />
      )}
      {sheet === 'rows' && (
        <RowsSheet columns={report.columns} only={only} onApply={(chosen) => apply({ only: chosen })} onClose={close} />
      )}
    </>
  );
}
