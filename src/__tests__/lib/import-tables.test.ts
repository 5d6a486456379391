import * as fc from "fast-check";
import { createEntry } from "../helpers/factories";
import {
  createFile,
  describeNotices,
  EMPTY_RECORDS,
  planFiles,
  planText,
} from "../helpers/import-helpers";

beforeEach(() => jest.useFakeTimers());

describe("other apps' exports", () => {
  it("reads a beer check-in history", async () => {
    const plan = await planText(
      [
        "\ufeffbeer_name,brewery_name,beer_type,beer_abv,comment,venue_name,rating_score,created_at,checkin_url,flavor_profiles,global_rating_score",
        'Dusk,Пивоварня,Stout - Imperial / Double Oatmeal,9.75,"Thick, ""warm""\nand sweet",Dock 4,4.1,2023-12-31 23:59:00,https://example.org/1,"Roasty,boozy",3.2',
        "Shandy,Ferry ,Radler,0,,,0,2024-01-01 10:00:00,,,2.2",
        "Shandy,Ferry ,Radler,0,,,0.25,2024-01-01 11:00:00,,,2.2",
      ].join("\n"),
    );

    expect(plan.entries).toMatchObject([
      {
        category: "beer",
        producer: "Пивоварня",
        abv: 9.75,
        palate: 8,
        tastedOn: "2023-12-31",
        location: "Dock 4",
        flavors: ["roasty", "boozy"],
        tags: [],
        notes:
          'Thick, "warm"\nand sweet\nRated 4.1 of 5\nbeer_type: Stout - Imperial / Double Oatmeal',
      },
      {
        producer: "Ferry",
        abv: null,
        palate: null,
        tags: ["radler"],
        notes: "",
      },
      { palate: 0.5, notes: "" },
    ]);
    expect(describeNotices(plan.omissions)).toEqual([
      "Column “checkin_url”: Links are not imported",
      expect.stringMatching(/global_rating_score.*community/),
    ]);
  });

  it("reads a wine history as tastings, and never takes the average as a score", async () => {
    const plan = await planText(
      [
        "Winery,Wine name,Vintage,Average rating,Scan date,Your rating,Your review,Personal Note,Cellar count",
        "Casa,Tinto,2017,3.3,2021-02-03 20:00:00,3.5,Firm,With stew,2",
        "Casa,Cava,8888,4.1,,,,,",
        ",,,,2021-02-04 20:00:00,,,,",
      ].join("\n"),
    );

    expect(plan).toMatchObject({
      bottles: [],
      entries: [
        { category: "wine", year: 2017, palate: 7, notes: "Firm\nWith stew" },
        { year: null, palate: null, tastedOn: "2027-01-07", notes: "" },
      ],
    });
    expect(describeNotices(plan.omissions)).toContain("Row 4: Has no name");
    expect(describeNotices(plan.adjustments)).toEqual([
      "Row 3: No readable date, so it is dated today",
    ]);
  });

  it("asks for the encoding of a cellar list, and then reads its bottles", async () => {
    const file = createFile(
      Buffer.from(
        "Quantity,Location,Bin,Vintage,Wine,Producer,Type,CT\r\n4,Hall,B2,1001,Cuv\xe9e d\x92Or,Unknown,Red,92\r\n0,(n/a),,2016,Fino,Casa,White,\r\n",
        "latin1",
      ),
    );
    expect((await planFiles([file])).sourceErrors).toEqual([
      expect.stringContaining("not UTF-8"),
    ]);

    expect(
      (await planFiles([file], { encoding: "windows-1252" })).bottles,
    ).toMatchObject([
      {
        name: "Cuvée d’Or",
        category: "wine",
        producer: null,
        vintage: null,
        quantity: 4,
        location: "Hall, B2",
        notes: "Type: Red",
      },
      { vintage: 2016, quantity: 0, location: null },
    ]);
  });

  it("merges one row per bottle, and adds none of them again", async () => {
    const text =
      "Barcode\tWine\tLocation\tPurchaseDate\n1\tFino\tHall\t1/25/2020\n2\tFINO\thall\t2/1/2021\n3\tFino\tShed\t";
    const { bottles } = await planText(text);

    expect(bottles).toMatchObject([
      {
        quantity: 2,
        acquiredOn: "2020-01-25",
        notes: "Also acquired Feb 1, 2021",
      },
      { quantity: 1, location: "Shed" },
    ]);
    expect(
      await planText(text, { journal: { ...EMPTY_RECORDS, bottles } }),
    ).toMatchObject({ bottles: [], existingCounts: { bottles: 2 } });
  });
});

it("gives the same tastings however the table was saved", async () => {
  const formatArbitrary = fc.record({
    delimiter: fc.constantFrom(",", ";", "\t"),
    lineEnds: fc
      .array(fc.constantFrom("\n", "\r\n"), { minLength: 1 })
      .chain((ends) => fc.constantFrom(ends, ["\r"])),
    changeCase: fc.constantFrom(
      (text) => text,
      (text) => ` ${text.toUpperCase()} `,
      (text) => text.toLowerCase().replace(" ", "_"),
    ),
    decimalMark: fc.constantFrom(".", ","),
    dates: fc.constantFrom(
      ["2026-02-03", "2026-02-21"],
      ["2026-02-03T23:30:00-08:00", "2026/2/21 0:10"],
      ["03.02.2026", "21.02.2026"],
      ["3.2.26", "21.2.26"],
      ["2/3/2026 8:00 PM", "2/21/2026"],
      ["03-02-2026", "21-02-2026"],
      ["Tuesday, February 3rd, 2026", "21-Feb-26"],
      ["46056", "20260221"],
    ),
    titleRows: fc.constantFrom(
      [],
      [["Club notes, 2026; spring"], []],
      [[], ["Notes", "", "", "", "", ""]],
    ),
    emptyRows: fc.constantFrom([], [[]], [["", "", "", "", "", ""]]),
    encoding: fc.constantFrom("utf-8", "utf-16le"),
    byteOrderMark: fc.constantFrom("", "\ufeff"),
  });

  await fc.assert(
    fc.asyncProperty(
      formatArbitrary,
      async ({
        delimiter,
        lineEnds,
        changeCase,
        decimalMark,
        dates,
        titleRows,
        emptyRows,
        encoding,
        byteOrderMark,
      }) => {
        const rows = [
          ...titleRows,
          ["Whisky", "Tasting date", "ABV", "Nose", "My rating", "Notes"].map(
            changeCase,
          ),
          [
            "Añejo 12",
            dates[0],
            `46${decimalMark}3 %`,
            "Honey; wax",
            `8${decimalMark}5`,
            'Two\n"lines"',
          ],
          ...emptyRows,
          ["Peat", dates[1], "57", "", "9", ""],
        ];
        const quoteCell = (cell) =>
          cell.includes(delimiter) || /["\n]/.test(cell)
            ? `"${cell.replaceAll('"', '""')}"`
            : cell;
        const text = rows
          .map(
            (cells, index) =>
              cells.map(quoteCell).join(delimiter) +
              lineEnds[index % lineEnds.length],
          )
          .join("");

        expect(
          (
            await planText(Buffer.from(byteOrderMark + text, encoding), {
              encoding,
            })
          ).entries,
        ).toMatchObject([
          {
            name: "Añejo 12",
            category: "spirit",
            tastedOn: "2026-02-03",
            abv: 46.3,
            noseNote: "Honey; wax",
            palate: 8.5,
            notes: 'Two\n"lines"',
          },
          {
            name: "Peat",
            tastedOn: "2026-02-21",
            abv: 57,
            palate: 9,
            notes: "",
          },
        ]);
      },
    ),
    { numRuns: 300 },
  );
});

describe("an ambiguous table", () => {
  it.each([
    [
      "Beer,Date\nMild,03/04/2026",
      /order of day and month/,
      { dateOrder: "monthFirst" },
      { tastedOn: "2026-03-04" },
    ],
    [
      "Beer,Date\nMild,25/04/2026\nStout,04/25/2026",
      /order of day and month/,
      { dateOrder: "dayFirst" },
      { tastedOn: "2026-04-25" },
    ],
    [
      "Beer,Date\nMild,26-02-13",
      /order of day and month/,
      { dateOrder: "yearFirst" },
      { tastedOn: "2026-02-13" },
    ],
    [
      "Name,Nose,Palate\nMild,0,7.5\nStout,8,8",
      /category/,
      { category: "beer" },
      { category: "beer", nose: 0, palate: 7.5 },
    ],
    [
      "Beer,Rating\nMild,8\nStout,7\nPorter,85",
      /rating scale/,
      { ratingScale: 10 },
      { palate: 8 },
    ],
    [
      "Wine,Quantity,Rating\nFino,2,9",
      /tastings or bottles/,
      { kind: "tastings" },
      { palate: 9, notes: "Quantity: 2" },
    ],
    [
      "Getränk,Brewery\nMild,Ferry",
      /holds the name/,
      { columnFields: { 0: "name" } },
      { name: "Mild", producer: "Ferry" },
    ],
  ])(
    "%j asks first",
    async (text, expectedQuestion, choices, expectedEntry) => {
      expect(await planText(text)).toEqual({
        sourceErrors: [expect.stringMatching(expectedQuestion)],
      });
      expect((await planText(text, choices)).entries[0]).toMatchObject(
        expectedEntry,
      );
    },
  );
});

it.each([
  ["Rating", "4/5", { palate: 8, notes: "" }],
  ["Score (out of 20)", "4.5", { palate: 2.5, notes: "Rated 4.5 of 20" }],
  ["Rating", "87.5 pts", { palate: 9, notes: "Rated 87.5 of 100" }],
  ["Rating", "great", { palate: null, notes: "Rating: great" }],
  ["Rating (average)", "4", { palate: null, notes: "" }],
  ["Nose,Rating", "8,91", { nose: 8, palate: null, notes: "Rating: 91" }],
  ["Year", "N.V.", { year: null, notes: "" }],
  ["Year", "2019.0", { year: 2019 }],
  ["Year", "late 90s", { year: null, notes: "Year: late 90s" }],
  ["Date", "31.02.2026", { tastedOn: "2027-01-07", notes: "Date: 31.02.2026" }],
  ["Flavors", [..."abcdefghijklmnopqrstu"].join(";"), { notes: "Flavors: u" }],
  ["Category", "Dry", { category: "wine", tags: ["dry"] }],
  ["Region", "=1+1", { notes: "Region: =1+1" }],
])("reads the column %s with the value %s", async (header, text, expected) => {
  expect(
    (await planText(`Wine,${header}\nFino,${text}`)).entries,
  ).toMatchObject([expected]);
});

it("names every row that it leaves out", async () => {
  const plan = await planText(
    `My list\nWine,Notes\nFino,\n"Cava,dry"\nRioja,a,\n\nWine,Notes\nLong,${"a".repeat(10_001)}\nTotal,2`,
  );

  expect(plan.entries).toMatchObject([{ name: "Fino" }]);
  expect(describeNotices(plan.omissions)).toEqual([
    "Row 1: Above the header",
    "Row 4: Has 1 field where the header has 2",
    "Row 5: Has 3 fields where the header has 2",
    "Row 7: Repeats the header",
    "Row 9: A row of totals",
    "Row 8: notes: Use at most 10,000 characters",
  ]);
});

it("counts equal rows against the journal, and pairs those with equal scores first", async () => {
  const journal = {
    ...EMPTY_RECORDS,
    entries: [
      createEntry({ name: "FINO", palate: 9, tastedOn: "2026-01-01" }),
      createEntry({ name: "Cava", tastedOn: "2020-01-01" }),
    ],
  };
  const plan = await planText(
    "Wine,Date,Rating\nFino,2026-01-01,7\nFino,2026-01-01,9\nFino,2026-01-02,9\nCava,,8",
    { journal },
  );

  expect(plan.entries).toMatchObject([
    { palate: 7 },
    { tastedOn: "2026-01-02" },
  ]);
  expect(plan.existingCounts.tastings).toBe(2);
});

it.each([
  ["a workbook", createFile("PK\x03\x04"), /workbook.*as CSV/],
  ["a web page", createFile("\n<!DOCTYPE html><p>"), /web page.*as CSV/],
  ["an empty file", createFile("\r\n"), /empty/],
  ["a header alone", createFile("Wine,Year"), /no readable row/],
  [
    "rows saved into one cell each",
    createFile('"Wine,Year"\n"Fino,2019"'),
    /one cell/,
  ],
  [
    "an unclosed quote",
    createFile('Wine,Notes\nFino,"dry\nCava,sweet'),
    /^Row 2 has a quotation mark/,
  ],
  ["more than 50 MB", { name: "large.csv", bytes: null }, /50 MB/],
  [
    "more than 100,000 rows",
    createFile(`Wine,Year\n${"a,\n".repeat(100_001)}`),
    /100,000 rows/,
  ],
])("refuses %s with the cause", async (_name, file, expectedMessage) => {
  expect(await planFiles([file])).toEqual({
    sourceErrors: [expect.stringMatching(expectedMessage)],
  });
});
