// Android starts the app with no screen to run a task, and then loads no route. Tasks are defined here.
import './lib/phone/background';
import 'expo-router/entry';
