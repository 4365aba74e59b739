import { ApiError, VERIFICATION, verificationLinkSchema } from "@cloche/domain";
import type { FastifyInstance } from "fastify";
import { PUBLIC_ROUTE } from "../../http/access-control";
import { sendHtmlPage } from "../../http/html-page";
import type { Services } from "../../services";
import { listStoreLinks } from "./app-links.config";
import { INCOMPLETE_LINK_PAGE, renderOpenAppPage } from "./open-app.page";

export function registerAppLinkRoutes(app: FastifyInstance, { appLinks }: Services): void {
  const { IOS_APP_ID, ANDROID_APP_ID, ANDROID_CERTIFICATE_SHA256 } = appLinks;

  // Mail scanners request this page, so it neither spends nor checks the token.
  app.get(VERIFICATION.linkPath, PUBLIC_ROUTE, (request, reply) => {
    const link = verificationLinkSchema.safeParse(request.query).data;
    return link
      ? sendHtmlPage(reply, renderOpenAppPage(link, listStoreLinks(appLinks)))
      : sendHtmlPage(reply.status(400), INCOMPLETE_LINK_PAGE);
  });

  app.get("/.well-known/apple-app-site-association", PUBLIC_ROUTE, () => {
    if (!IOS_APP_ID) throw new ApiError("not_found", "IOS_APP_ID is not set");
    const components = [{ "/": VERIFICATION.linkPath }];
    return {
      applinks: { details: [{ appIDs: [IOS_APP_ID], components }] },
      webcredentials: { apps: [IOS_APP_ID] },
    };
  });

  app.get("/.well-known/assetlinks.json", PUBLIC_ROUTE, () => {
    if (!ANDROID_CERTIFICATE_SHA256) {
      throw new ApiError("not_found", "ANDROID_CERTIFICATE_SHA256 is not set");
    }
    const target = {
      namespace: "android_app",
      package_name: ANDROID_APP_ID,
      sha256_cert_fingerprints: [ANDROID_CERTIFICATE_SHA256],
    };
    return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
  });
}
