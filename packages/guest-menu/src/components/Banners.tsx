/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from "preact";
import type { ListedCampaign } from "../page/menu-content";
import type { PageContext } from "../page/page-context";
import { addDefaultText } from "../page/venue-text";
import { VenueText } from "./VenueText";

interface BannersProps {
  context: PageContext;
  campaigns: ListedCampaign[];
}

/** The browser script writes each countdown, because a cached page does not know the time. */
export function Banners({ context, campaigns }: BannersProps): VNode | null {
  if (campaigns.length === 0) return null;
  return (
    <div class="banners scroller" id="banners">
      {campaigns.map(({ title, titleTranslations, imageUrl, endsAt, categoryId, isAgeGated }) => (
        <a
          class="banner"
          href={`#${categoryId ?? "menu"}`}
          data-age-gated={isAgeGated || undefined}
          hidden={isAgeGated}
        >
          <div>
            <strong>
              <VenueText
                context={context}
                translations={addDefaultText(titleTranslations, title, context)}
              />
            </strong>
            <time class="needs-script" datetime={endsAt} />
          </div>
          {imageUrl && (
            <img src={context.assets.getMediaUrl(imageUrl, "narrow")} alt="" loading="lazy" />
          )}
        </a>
      ))}
    </div>
  );
}
