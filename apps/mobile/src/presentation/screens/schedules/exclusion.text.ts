import { findExclusionReason, type LocalTime, type VisibilitySubject } from "@cloche/domain";
import { formatSchedule } from "./schedule.text";

/** Returns why guests do not see a product at `localTime`, or `null` if they do. */
export function describeExclusion(subject: VisibilitySubject, localTime: LocalTime): string | null {
  switch (findExclusionReason(subject, localTime)) {
    case "hidden":
      return "This item is hidden";
    case "flagged":
      return "The imported price needs checking";
    case "unpublished":
      return "The menu isn't published";
    case "menuSchedule":
      return `The menu is shown ${formatSchedule(subject.menu.schedule)}`;
    case "categorySchedule":
      return `The category is shown ${formatSchedule(subject.category.schedule)}`;
    case "productSchedule":
      return `This item is shown ${formatSchedule(subject.product.schedule)}`;
    case null:
      return null;
  }
}
