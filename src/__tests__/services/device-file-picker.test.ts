import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { pickDeviceFiles } from "@/services/device-file-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

it("reads the files within the limit, and deletes every cached copy", async () => {
  const files = ["ab", "abc"].map((content) => {
    const file = new File(Paths.cache, `${content}.csv`);
    file.write(content);
    return file;
  });
  getDocumentAsync.mockResolvedValue({
    assets: files.map(({ uri }, index) => ({
      uri,
      name: `file-${index}`,
      size: null,
    })),
  });

  expect(
    (await pickDeviceFiles(2)).map(({ name, bytes }) => [
      name,
      bytes && [...bytes],
    ]),
  ).toEqual([
    ["file-0", [97, 98]],
    ["file-1", null],
  ]);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: "*/*",
    multiple: true,
  });
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
