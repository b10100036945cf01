// Modules run on first use, and a store starts to read only then. These run at launch, so `storesReady` knows them all.
import '@/services/account/revocations';
import '@/services/account/session';
import '@/services/backend/drafts';
import '@/services/backend/sendQueue';
import '@/services/campus/campusStore';
import '@/services/catalogue/choices';
import '@/services/planner/planStore';
import '@/services/portal/portalStore';
import '@/services/push/alertStore';
import '@/services/settings';
import '@/services/sharing/sharingStore';
import '@/services/timetable/shiftStore';
import '@/services/timetable/timetableStore';
import '@/services/widgets/snapshotStore';
