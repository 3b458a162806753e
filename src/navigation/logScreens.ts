import { DiaryEntryScreen } from '@/screens/diary/DiaryEntryScreen';
import { DiaryScreen } from '@/screens/diary/DiaryScreen';
import { AnniversariesScreen } from '@/screens/log/AnniversariesScreen';
import { EditAnniversaryScreen } from '@/screens/log/EditAnniversaryScreen';
import { HealthReportScreen } from '@/screens/log/HealthReportScreen';
import { NewAnniversaryScreen } from '@/screens/log/NewAnniversaryScreen';
import { PhotoScreen } from '@/screens/log/PhotoScreen';
import { PhotosScreen } from '@/screens/log/PhotosScreen';
import { StatisticsScreen } from '@/screens/log/StatisticsScreen';

import { editorOptions } from './screenOptions';

export const logScreens = {
    Statistics: { screen: StatisticsScreen, linking: 'log/statistics' },
    HealthReport: { screen: HealthReportScreen, linking: 'log/report' },
    Photos: { screen: PhotosScreen, linking: 'photos' },
    Photo: { screen: PhotoScreen, linking: 'photos/:id', options: editorOptions },
    Anniversaries: { screen: AnniversariesScreen, linking: 'anniversaries' },
    NewAnniversary: { screen: NewAnniversaryScreen, linking: 'anniversaries/new', options: editorOptions },
    EditAnniversary: { screen: EditAnniversaryScreen, linking: 'anniversaries/:id', options: editorOptions },
    Diary: { screen: DiaryScreen, linking: 'diary' },
    DiaryEntry: { screen: DiaryEntryScreen, linking: 'diary/:day' }
};
