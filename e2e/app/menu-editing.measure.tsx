// The measurements of bench/menu-editing.bench.ts, which runs this file. `npm test` does not.
import { act, screen } from "@testing-library/react-native";
import { writeFileSync } from "node:fs";
import { performance as preciseClock } from "node:perf_hooks";
import * as thumbnailHook from "@/application/media/useProductThumbnail";
import { applyBulkAction, saveProduct, selectAllProductIds } from "@/application/products";
import { snapshotDropped } from "@/application/store/actions";
import { refreshSnapshot } from "@/application/sync";
import { getPercentile, measureDurationMs } from "../../bench/support/measurement";
import { launchApp } from "./test/launch-app";
import { pressControls } from "./test/screen-steps";
import { startDevice } from "./test/test-device";

const { tokens, outputPath } = JSON.parse(process.env.BENCHMARK_INPUT);
const EDITED_PRODUCT_COUNT = 5;
const measurements = {};

// React Native's Jest preset replaces `performance.now` with a clock of whole milliseconds.
beforeAll(() => {
  jest.spyOn(performance, "now").mockImplementation(() => preciseClock.now());
});
afterAll(() => writeFileSync(outputPath, JSON.stringify(measurements)));

/** Starts one device for each menu, in the background so that no poll disturbs the timing. */
async function startDevices(start = startDevice) {
  const devices = [];
  for (const token of tokens) {
    const device = await start({ token });
    device.foreground.setValue(false);
    devices.push(device);
  }
  return devices;
}

async function openMenuEditor(login) {
  const app = await launchApp(login);
  await pressControls("Dinner");
  await screen.findByText("Collapse all");
  return app;
}

/** Alternates between `devices`, so that JIT state and machine load affect them equally. */
async function measureMediansMs(devices, runCount, operation) {
  const durationsMs = devices.map(() => []);
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    for (const [index, device] of devices.entries()) {
      durationsMs[index].push(await measureDurationMs(() => operation(device, runIndex)));
    }
  }
  return durationsMs.map((values) => getPercentile(values, 50));
}

function editPrice(device, runIndex) {
  const productId = selectAllProductIds(device.state)[runIndex % EDITED_PRODUCT_COUNT];
  return device.dispatch(saveProduct(productId, { price: `${runIndex + 1}.25` }));
}

// One pair of devices serves every measurement, because each start downloads the large menu.
test("without screens", async () => {
  const devices = await startDevices();
  measurements.acknowledge = await measureMediansMs(devices, 25, async (device, runIndex) => {
    await editPrice(device, runIndex);
    await device.waitUntilSynced();
  });
  measurements.download = await measureMediansMs(devices, 3, (device) => {
    device.dispatch(snapshotDropped());
    return device.dispatch(refreshSnapshot());
  });

  for (const device of devices) device.goOffline();
  measurements.restore = await measureMediansMs(devices, 3, (device) => device.restart());
  measurements.edit = await measureMediansMs(devices, 50, editPrice);
  measurements.bulkEdit = await measureMediansMs(devices, 3, (device) =>
    device.dispatch(
      applyBulkAction(selectAllProductIds(device.state), { type: "adjustPrices", percent: 5 }),
    ),
  );
});

test("in the menu editor", async () => {
  const apps = await startDevices(openMenuEditor);
  await act(async () => apps.forEach((app) => app.goOffline()));
  // Each render of a product's row calls this hook with the product's ID.
  const rowRender = jest.spyOn(thumbnailHook, "useProductThumbnail");
  const rowCounts = apps.map(() => []);
  measurements.renderEdit = await measureMediansMs(apps, 25, async (app, runIndex) => {
    rowRender.mockClear();
    await act(() => editPrice(app, runIndex));
    rowCounts[apps.indexOf(app)].push(new Set(rowRender.mock.calls.flat()).size);
  });
  measurements.renderedRowCount = rowCounts.map((counts) => getPercentile(counts, 50));
});
