import './dev/planted';
