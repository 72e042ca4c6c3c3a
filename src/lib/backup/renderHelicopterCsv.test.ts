import { buildEquipmentItem, buildHelicopter } from '../../../dev/samples/buildRecords';
import { SURVEY_HELICOPTER, TOUR_HELICOPTER } from '../../../dev/samples/sampleFleet';
import { renderHelicopterCsv } from './renderHelicopterCsv';

const renderLines = helicopter => renderHelicopterCsv(helicopter).split('\r\n');

test('lists the weighing, the equipment and the stations', () => {
  expect(renderLines(SURVEY_HELICOPTER)).toEqual(
    expect.arrayContaining([
      'Helicopter,Basic empty weight,,1285,,3.54,0',
      'Equipment,Rear seats (four),"Fitted, included in the weighing",21.1,,2.54,0',
      'Station,Pilot,,,,1.55,0.36',
    ]),
  );
});

test('uses the units of an imperial helicopter', () => {
  const [header, ...rows] = renderLines(TOUR_HELICOPTER);

  expect(header).toContain('Weight (lb),Maximum (lb),Arm (in)');
  expect(rows).toContain('Helicopter,Basic empty weight,,2890,,140.16,0');
});

test('keeps a name that looks like a formula as text', () => {
  const helicopter = buildHelicopter({ equipment: [buildEquipmentItem({ name: '=1+1' })] });

  expect(renderHelicopterCsv(helicopter)).toContain(`Equipment,"'=1+1"`);
});
