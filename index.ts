import './components/shell/bundled-fonts';
import './lib/palan/background-fetch';
import 'expo-router/entry';
