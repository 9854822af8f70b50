import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { QueryFallbackScreen } from '@/components/app/QueryFallbackScreen';
import { DayNoteForm } from '@/components/day/DayNoteForm';
import type { CalendarDate } from '@/domain/calendarDate';
import { useEditedDayNote } from '@/hooks/queries/dayNotes';
import { useDestinationParams } from '@/hooks/ui/useDestinationParams';

export default function DayNoteRoute() {
  const date = useDestinationParams()?.date;
  return date ? <DayNoteLoader date={date} /> : <NotFoundScreen subject="day" />;
}

function DayNoteLoader({ date }: { date: CalendarDate }) {
  const { data: note, errorCount } = useEditedDayNote(date);
  return note ? (
    <DayNoteForm note={note} />
  ) : (
    <QueryFallbackScreen title="Note" errorCount={errorCount} />
  );
}
