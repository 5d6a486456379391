import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { deviceFileSharing } from "@/services/device-file-sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

describe("deviceFileSharing", () => {
  it("writes UTF-8 under the cache directory, shares it as CSV and deletes it", async () => {
    const file = new File(Paths.cache, "exports", "a.csv");
    await deviceFileSharing.deleteFiles();
    await deviceFileSharing.writeFile("a.csv", "\ufeffé");
    await deviceFileSharing.writeFile("b.csv", "");
    expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);

    await deviceFileSharing.shareFile("a.csv");
    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "text/csv" });
    expect(file.exists).toBe(true);

    await deviceFileSharing.deleteFiles();
    expect(file.exists).toBe(false);
  });

  it("rejects when the disk accepts only part of a file", async () => {
    const { write } = File.prototype;
    jest
      .spyOn(File.prototype, "write")
      .mockImplementationOnce(function (bytes) {
        write.call(this, bytes.slice(0, 2));
      });

    await expect(
      deviceFileSharing.writeFile("a.csv", "Barolo"),
    ).rejects.toThrow("Wrote 2 of 6 bytes");
  });
});
