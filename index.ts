import './lib/palan/background-fetch';
import 'expo-router/entry';
