import { getLocalTime, isScheduleActive, type WeeklyWindow } from "@cloche/domain";
import type { BadgeProps } from "@/presentation/components";
import { formatSchedule } from "@/presentation/screens/schedules/schedule.text";

export function createScheduleBadge(
  schedule: WeeklyWindow,
  now: Date,
  timeZone: string,
): BadgeProps {
  const isActive = isScheduleActive(schedule, getLocalTime(now, timeZone));
  const label = formatSchedule(schedule);
  return { icon: "time-outline", label: isActive ? label : `Off now · ${label}` };
}
