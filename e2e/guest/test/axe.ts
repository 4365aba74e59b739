import axe from "axe-core";

/** Runs axe's default rules and the WCAG 2.2 target size rule, or only `ruleIds`. */
export async function findAxeViolations(page, ruleIds = undefined) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const options = {
    ...(ruleIds ? { runOnly: ruleIds } : { rules: { "target-size": { enabled: true } } }),
    resultTypes: ["violations"],
    preload: false,
  };
  return page.evaluate(async (runOptions) => {
    const { violations } = await window.axe.run(runOptions);
    return violations.flatMap(({ id, nodes }) => nodes.map(({ target }) => `${id}: ${target}`));
  }, options);
}
