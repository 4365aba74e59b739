import { startAnalytics } from "../analytics";
import { getPageData } from "../page-data";
import { restoreLanguage, startPageSwitching } from "../page-switching";
import { pollPage, startPolling } from "../polling";
import { startProductHistory } from "../product-history";
import { startReservationForm } from "../reservation-form";
import { startSharing } from "../sharing";
import { startMenu } from "../start-menu";

startMenu();
startAnalytics();
startReservationForm();
startSharing();
startPageSwitching();
startPolling();

const isLanguageRestored = restoreLanguage();
startProductHistory();
if (isLanguageRestored || getPageData().isExcerpt) pollPage();
