import apple from '@lobehub/fluent-emoji-3d/assets/1f34e.webp';
import banana from '@lobehub/fluent-emoji-3d/assets/1f34c.webp';
import beans from '@lobehub/fluent-emoji-3d/assets/1fad8.webp';
import beer from '@lobehub/fluent-emoji-3d/assets/1f37a.webp';
import birthdayCake from '@lobehub/fluent-emoji-3d/assets/1f382.webp';
import blueberries from '@lobehub/fluent-emoji-3d/assets/1fad0.webp';
import bowl from '@lobehub/fluent-emoji-3d/assets/1f963.webp';
import bread from '@lobehub/fluent-emoji-3d/assets/1f35e.webp';
import bubbleTea from '@lobehub/fluent-emoji-3d/assets/1f9cb.webp';
import burger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import cake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import candy from '@lobehub/fluent-emoji-3d/assets/1f36c.webp';
import carrot from '@lobehub/fluent-emoji-3d/assets/1f955.webp';
import cheese from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import cherries from '@lobehub/fluent-emoji-3d/assets/1f352.webp';
import chestnut from '@lobehub/fluent-emoji-3d/assets/1f330.webp';
import chocolate from '@lobehub/fluent-emoji-3d/assets/1f36b.webp';
import cocktail from '@lobehub/fluent-emoji-3d/assets/1f378.webp';
import coconut from '@lobehub/fluent-emoji-3d/assets/1f965.webp';
import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import cup from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import cupcake from '@lobehub/fluent-emoji-3d/assets/1f9c1.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import custard from '@lobehub/fluent-emoji-3d/assets/1f36e.webp';
import dango from '@lobehub/fluent-emoji-3d/assets/1f361.webp';
import doughnut from '@lobehub/fluent-emoji-3d/assets/1f369.webp';
import egg from '@lobehub/fluent-emoji-3d/assets/1f95a.webp';
import energy from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import fries from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import grain from '@lobehub/fluent-emoji-3d/assets/1f33e.webp';
import grapes from '@lobehub/fluent-emoji-3d/assets/1f347.webp';
import honey from '@lobehub/fluent-emoji-3d/assets/1f36f.webp';
import icedDrink from '@lobehub/fluent-emoji-3d/assets/1f379.webp';
import jar from '@lobehub/fluent-emoji-3d/assets/1fad9.webp';
import juiceBox from '@lobehub/fluent-emoji-3d/assets/1f9c3.webp';
import kiwi from '@lobehub/fluent-emoji-3d/assets/1f95d.webp';
import lemon from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import lollipop from '@lobehub/fluent-emoji-3d/assets/1f36d.webp';
import mango from '@lobehub/fluent-emoji-3d/assets/1f96d.webp';
import meat from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import melon from '@lobehub/fluent-emoji-3d/assets/1f348.webp';
import milk from '@lobehub/fluent-emoji-3d/assets/1f95b.webp';
import mooncake from '@lobehub/fluent-emoji-3d/assets/1f96e.webp';
import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import orange from '@lobehub/fluent-emoji-3d/assets/1f34a.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import pasta from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import peach from '@lobehub/fluent-emoji-3d/assets/1f351.webp';
import peanuts from '@lobehub/fluent-emoji-3d/assets/1f95c.webp';
import pear from '@lobehub/fluent-emoji-3d/assets/1f350.webp';
import pie from '@lobehub/fluent-emoji-3d/assets/1f967.webp';
import pineapple from '@lobehub/fluent-emoji-3d/assets/1f34d.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import plate from '@lobehub/fluent-emoji-3d/assets/1f37d-fe0f.webp';
import popcorn from '@lobehub/fluent-emoji-3d/assets/1f37f.webp';
import potato from '@lobehub/fluent-emoji-3d/assets/1f954.webp';
import pretzel from '@lobehub/fluent-emoji-3d/assets/1f968.webp';
import rice from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import riceCracker from '@lobehub/fluent-emoji-3d/assets/1f358.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import shavedIce from '@lobehub/fluent-emoji-3d/assets/1f367.webp';
import soda from '@lobehub/fluent-emoji-3d/assets/1f964.webp';
import softServe from '@lobehub/fluent-emoji-3d/assets/1f366.webp';
import spirits from '@lobehub/fluent-emoji-3d/assets/1f943.webp';
import spoon from '@lobehub/fluent-emoji-3d/assets/1f944.webp';
import strawberry from '@lobehub/fluent-emoji-3d/assets/1f353.webp';
import sundae from '@lobehub/fluent-emoji-3d/assets/1f368.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import tea from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import teddyBear from '@lobehub/fluent-emoji-3d/assets/1f9f8.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import waffle from '@lobehub/fluent-emoji-3d/assets/1f9c7.webp';
import water from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import watermelon from '@lobehub/fluent-emoji-3d/assets/1f349.webp';
import wine from '@lobehub/fluent-emoji-3d/assets/1f377.webp';

// Metro bundles only the assets that are imported statically, so each image is listed here.
const IMAGES_BY_KEY: Readonly<Record<string, number>> = {
  apple,
  banana,
  beans,
  beer,
  'birthday-cake': birthdayCake,
  blueberries,
  bowl,
  bread,
  'bubble-tea': bubbleTea,
  burger,
  cake,
  candy,
  carrot,
  cheese,
  cherries,
  chestnut,
  chocolate,
  cocktail,
  coconut,
  cookie,
  croissant,
  cup,
  cupcake,
  curry,
  custard,
  dango,
  doughnut,
  egg,
  energy,
  fish,
  fries,
  grain,
  grapes,
  honey,
  'iced-drink': icedDrink,
  jar,
  'juice-box': juiceBox,
  kiwi,
  lemon,
  lollipop,
  mango,
  meat,
  melon,
  milk,
  mooncake,
  noodles,
  orange,
  pancakes,
  pasta,
  peach,
  peanuts,
  pear,
  pie,
  pineapple,
  pizza,
  plate,
  popcorn,
  potato,
  pretzel,
  rice,
  'rice-cracker': riceCracker,
  salad,
  sandwich,
  'shaved-ice': shavedIce,
  soda,
  'soft-serve': softServe,
  spirits,
  spoon,
  strawberry,
  sundae,
  sushi,
  tea,
  'teddy-bear': teddyBear,
  tomato,
  waffle,
  water,
  watermelon,
  wine,
};

/** Returns the asset id for `imageKey`, or the plate's asset id when `imageKey` is unknown. */
export function getFoodImage(imageKey: string): number {
  return IMAGES_BY_KEY[imageKey] ?? plate;
}
